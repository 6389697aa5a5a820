import type { LocaleTag } from "@wakeline/common/locales/locales";

type Rewrite = [pattern: RegExp, replacement: string];

/** Model-written colloquial forms and spellings. Each rewrite also applies to earlier results. */
const REWRITES: Partial<Record<LocaleTag, Rewrite[]>> = {
  ar: [
    [/ون$/, "ين"],
    [/[اإ]ثنان/, "اثنين"],
    [/[اإ]ثنا عشر/, "اثني عشر"],
    [/مائة/, "مئة"],
    [/ث/g, "ت"],
    // After a pause, the rest of a number starts with the attached "and". Hebrew does the same.
    [/^(?=\S+[وي]ن$)/, "و"],
  ],
  bs: [[/(deset) /, "$1 i "]],
  de: [
    [/zwei/, "zwo"],
    [/ü/g, "ue"],
    [/ö/, "oe"],
  ],
  el: [
    [/επτά/, "εφτά"],
    [/οκτώ/, "οχτώ"],
    [/εννέα/, "εννιά"],
  ],
  en: [
    [/^zero$/, "nought"],
    [/^one hundred (?=ten|eleven|twelve|\w+teen|\w+ty)/, "one "],
    [/^one hundred and (?=\w{3,5}$)/, "one oh "],
    [/forty/, "fourty"],
    [/ninety/, "ninty"],
  ],
  fa: [
    [/شش$/, "شیش"],
    [/انزده/, "ونزده"],
    [/هفده/, "هیفده"],
    [/هجده/, "هیجده"],
  ],
  he: [[/^(?=\S+$)/, "ו"]],
  hi: [
    [/छह$/, "छः"],
    [/ीस$/, "िस"],
  ],
  ka: [[/თვრამეტი/, "თრვამეტი"]],
  ko: [
    // Polite endings. After one syllable they spell ordinary words.
    [/(?<=..)$/, "입니다"],
    [/입니다$/, "요"],
    [/입니다$/, "이에요"],
    // After 십 or 백, 이 is the number 2.
    [/(?<![십백])입니다$/, "이요"],
  ],
  lo: [[/ร้อย/, "ຮ້ອຍ"]],
  mk: [[/еднасто/, "сто"]],
  ml: [
    [/ിഒ/, "ിയൊ"],
    [/ിഅ/, "ിയ"],
    [/ിആ/, "ിയാ"],
    [/ിഏ/, "ിയേ"],
    [/ിഎ/, "ിയെ"],
  ],
  nb: [[/tjue/, "tyve"]],
  si: [[/$/, "යි"]],
  ta: [
    [/து (?=.)/, "த்து "],
    [/த்து (?=.)/, "த்தி "],
  ],
  vi: [
    [/mươi tư/, "mươi bốn"],
    [/mươi lăm/, "mươi nhăm"],
    [/bảy/g, "bẩy"],
  ],
  yue: [[/二十(?=.)/, "廿"]],
};

/** Returns `form` and the other ways in which speakers of `tag` say it. */
export function listSpokenVariants(form: string, tag: LocaleTag): string[] {
  const variants = new Set([form]);
  for (const [pattern, replacement] of REWRITES[tag] ?? []) {
    for (const variant of [...variants]) variants.add(variant.replace(pattern, replacement));
  }
  return [...variants];
}
