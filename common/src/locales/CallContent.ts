/** Entries separated by "|". In a reply they match whatever their case, accents and spacing. */
type TextList = string;

/** What a call says and understands in one language: the shape of each file in content/. */
export interface CallContent {
  /** Contains {name}. */
  greeting: string;
  /** Contains {expression}. */
  mathPrompt: string;
  /** Contains {phrase}. */
  repeatPrompt: string;
  /** Contains {start} and {step}. */
  countbackPrompt: string;
  reasonPrompt: string;
  /** Contains {words}. */
  memorizePrompt: string;
  recallPrompt: string;
  /** The words spoken between two operands: plus, minus and times, in that order. */
  operators: TextList;
  /** Phrases of the repeat test. */
  phrases: TextList;
  /** The pool of the three-words test. */
  words: TextList;
  /** Accepted forms of a pool word "*": an affix ("*s") or a changed ending ("*y>*ies"). */
  inflections: TextList;
  /** Sounds and words that carry no meaning in any answer. */
  fillers: TextList;
  /** Words that are not a guess at a pool word, and do not turn a refusal into a reason. */
  stopWords: TextList;
  /** Words that retract the number before them. */
  corrections: TextList;
  /** Replies that decline to answer. */
  refusals: TextList;
  snoozeRequests: TextList;
  /** Claims to be awake or to have passed, and demands to end the call. */
  awakeClaims: TextList;
  /** What transcribers invent for silence. The English ones apply in every language. */
  stockPhrases: TextList;
  /** Patterns in which the number "#" is not offered as the answer. */
  negations: TextList;
  /** Patterns in which the number "#" is a length of time. */
  durations: TextList;
  /** What a recognizer writes in place of a number that is spoken alone. */
  homophones?: Record<string, number>;
}

export function splitList(list: TextList): string[] {
  return list.split("|").filter(Boolean);
}
