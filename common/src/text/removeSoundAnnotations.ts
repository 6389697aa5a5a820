const SOUND_ANNOTATION_PATTERN = /[[(（*][\p{L}\p{M} _]{1,40}[\])）*]|♪[^♪]*♪/gu;

/** Removes a transcriber's notes, such as "[snoring]", "(soft music)", "*sighs*" or "♪ lyrics ♪". */
export function removeSoundAnnotations(transcript: string): string {
  return transcript.replace(SOUND_ANNOTATION_PATTERN, " ");
}
