import { normalizeDigits } from "@wakeline/common/text/normalizeDigits";

import type { Settings } from "../../models/Settings";

export type DigitLocalizer = (value: string | number) => string;

/** Returns a function that rewrites each digit of its argument in the chosen script. */
export function createDigitLocalizer(locale: string, digits: Settings["digits"]): DigitLocalizer {
  const numberFormat = new Intl.NumberFormat(digits === "western" ? "en" : locale);
  const glyphs = Array.from({ length: 10 }, (_, digit) => numberFormat.format(digit));

  return (value) =>
    normalizeDigits(String(value)).replace(/\d/g, (digit) => glyphs[Number(digit)] ?? digit);
}
