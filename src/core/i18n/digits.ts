import { normalizeDigits } from "@wakeline/common/text/normalizeDigits";

import type { Settings } from "../../models/Settings";

export type DigitLocalizer = (value: string | number) => string;

export const WESTERN_DIGITS = "0123456789";

const NATIVE_DIGIT_SETS = [
  { digits: "٠١٢٣٤٥٦٧٨٩", locales: ["ar", "ckb", "sd"] },
  { digits: "۰۱۲۳۴۵۶۷۸۹", locales: ["fa", "ps", "ug", "ur"] },
  { digits: "०१२३४५६७८९", locales: ["hi", "mr", "ne"] },
  { digits: "০১২৩৪৫৬৭৮৯", locales: ["bn"] },
  { digits: "੦੧੨੩੪੫੬੭੮੯", locales: ["pa"] },
  { digits: "૦૧૨૩૪૫૬૭૮૯", locales: ["gu"] },
  { digits: "೦೧೨೩೪೫೬೭೮೯", locales: ["kn"] },
  { digits: "๐๑๒๓๔๕๖๗๘๙", locales: ["th"] },
  { digits: "၀၁၂၃၄၅၆၇၈၉", locales: ["my"] },
  { digits: "០១២៣៤៥៦៧៨៩", locales: ["km"] },
];

/** Returns the ten digits of the locale's script, if they are in everyday use. */
export function getNativeDigits(locale: string): string | undefined {
  return NATIVE_DIGIT_SETS.find(({ locales }) => locales.includes(locale))?.digits;
}

function selectDigits(locale: string, choice: Settings["digits"]): string {
  const nativeDigits = getNativeDigits(locale);
  if (nativeDigits === undefined || choice === "western") return WESTERN_DIGITS;
  if (choice === "native") return nativeDigits;
  return new Intl.NumberFormat(locale).format(0) === "0" ? WESTERN_DIGITS : nativeDigits;
}

/** Returns a function that rewrites each digit of its argument in the chosen script. */
export function createDigitLocalizer(locale: string, choice: Settings["digits"]): DigitLocalizer {
  const digits = selectDigits(locale, choice);
  return (value) =>
    normalizeDigits(String(value)).replace(/\d/g, (digit) => digits.charAt(Number(digit)));
}
