import { foldText } from "@wakeline/common/text/foldText";

// The second range holds the modifier letters that romanizations use as apostrophes.
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]|[\u02b0-\u02ff]/u;

/** Returns the words of `text` without case, accents or punctuation. */
export function toSearchWords(text: string): string[] {
  return foldText(text).split(SEPARATOR_PATTERN).filter(Boolean);
}

/** Omits spaces too, so that "Xi'an", "Xi an" and "Xian" have the same key. */
export function toSearchKey(text: string): string {
  return toSearchWords(text).join("");
}
