const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06ff]/;

/** Joins the non-empty `details`. Arabic script gets a comma, because its zero is a middle dot. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  const texts = details.filter(Boolean);
  return texts.join(ARABIC_SCRIPT_PATTERN.test(texts.join("")) ? "، " : " · ");
}
