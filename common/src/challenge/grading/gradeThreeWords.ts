import { hasUnspacedScript } from "../../text/tokenizeText";
import type { Grade } from "../Challenge";
import { findRecalledWords } from "../parsing/findRecalledWords";
import type { Lexicon } from "../parsing/getLexicon";
import { getTermText, parseReply, type Term } from "../parsing/parseReply";

/** A sleeper may correct a word or two, but may not recite the pool. */
const MAX_WRONG_POOL_WORD_COUNT = 2;

/** In a script without spaces, a run of unknown characters is one guess. */
function listWrongGuesses(terms: Term[], recalledTerms: Set<Term>, lexicon: Lexicon): string[] {
  const guesses: string[] = [];
  let isInRun = false;
  for (const term of terms) {
    const text = getTermText(term);
    const isGuess = term.kind === "word" && !recalledTerms.has(term);
    const isFragment = isGuess && hasUnspacedScript(text) && !lexicon.poolWordKeys.has(text);
    if (isGuess && !(isFragment && isInRun)) guesses.push(text);
    isInRun = isFragment;
  }
  return [...new Set(guesses)];
}

export function gradeThreeWords(words: string[], utterances: string[], lexicon: Lexicon): Grade {
  const terms = parseReply(utterances, lexicon);
  const { recalledWords, recalledTerms } = findRecalledWords(words, terms, lexicon);
  const wrongGuesses = listWrongGuesses(terms, recalledTerms, lexicon);

  const wrongPoolWords = wrongGuesses.filter((guess) => lexicon.poolWordKeys.has(guess));
  if (wrongPoolWords.length > MAX_WRONG_POOL_WORD_COUNT) return "incorrect";
  if (words.every((word) => recalledWords.has(word))) return "correct";

  // "I forgot" is a failed recall, so that a sleeper who has forgotten reaches new words.
  const lastRecallIndex = terms.map((term) => recalledTerms.has(term)).lastIndexOf(true);
  const hasRefused = terms.slice(lastRecallIndex + 1).some((term) => term.kind === "refusal");
  const guessCount = recalledWords.size + wrongGuesses.length;
  return hasRefused || guessCount >= words.length ? "incorrect" : "incomplete";
}
