import { splitList } from "../../locales/CallContent";
import { getPhraseKey } from "../../text/tokenizeText";
import { createPhraseMatcher } from "./createPhraseMatcher";
import type { Lexicon } from "./getLexicon";
import type { Term } from "./parseReply";

interface Recall {
  recalledWords: Set<string>;
  /** The terms that spell `recalledWords`. */
  recalledTerms: Set<Term>;
}

/** Applies a rule of `CallContent.inflections`. Returns `word` if the rule does not fit it. */
function inflectWord(word: string, rule: string): string {
  const [source = "", target = ""] = rule.includes(">") ? rule.split(">") : ["*", rule];
  const [prefix = "", suffix = ""] = source.split("*");
  if (!word.startsWith(prefix) || !word.endsWith(suffix)) return word;
  return target.split("*").join(word.slice(prefix.length, word.length - suffix.length));
}

/** Finds which of `words` occur in `terms`, in any accepted inflection. */
export function findRecalledWords(words: string[], terms: Term[], lexicon: Lexicon): Recall {
  const rules = ["*", ...splitList(lexicon.content.inflections)];
  const tokens = terms.flatMap((term) => term.tokens);
  const termByTokenIndex = terms.flatMap((term) => term.tokens.map(() => term));
  const recall: Recall = { recalledWords: new Set(), recalledTerms: new Set() };

  for (const word of words) {
    const forms = new Set(rules.map((rule) => inflectWord(word, rule)));
    const matchForms = createPhraseMatcher(
      new Map([...forms].map((form) => [getPhraseKey(form, lexicon.locale), word])),
    );
    tokens.forEach((_token, index) => {
      const match = matchForms(tokens, index).pop();
      if (!match) return;
      recall.recalledWords.add(word);
      for (const term of termByTokenIndex.slice(index, match.endIndex)) {
        recall.recalledTerms.add(term);
      }
    });
  }
  return recall;
}
