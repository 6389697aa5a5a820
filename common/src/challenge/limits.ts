/** The longest spoken or typed utterance, in UTF-16 code units. A longer one is incorrect. */
export const MAX_UTTERANCE_LENGTH = 500;

/** The most utterances that one answer may take. More are incorrect. */
export const MAX_UTTERANCE_COUNT = 20;
