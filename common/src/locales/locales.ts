import { z } from "zod";

interface LocaleDefinition {
  englishName: string;
  nativeName: string;
  isRtl?: boolean;
}

const INTERFACE_DEFINITIONS = {
  en: { englishName: "English", nativeName: "English" },
  "zh-Hans": { englishName: "Simplified Chinese", nativeName: "简体中文" },
  "zh-Hant": { englishName: "Traditional Chinese", nativeName: "繁體中文" },
  hi: { englishName: "Hindi", nativeName: "हिन्दी" },
  es: { englishName: "Spanish", nativeName: "español" },
  ar: { englishName: "Arabic", nativeName: "العربية", isRtl: true },
  fr: { englishName: "French", nativeName: "français" },
  bn: { englishName: "Bangla", nativeName: "বাংলা" },
  pt: { englishName: "Portuguese", nativeName: "português" },
  ru: { englishName: "Russian", nativeName: "русский" },
  ur: { englishName: "Urdu", nativeName: "اردو", isRtl: true },
  id: { englishName: "Indonesian", nativeName: "Indonesia" },
  de: { englishName: "German", nativeName: "Deutsch" },
  ja: { englishName: "Japanese", nativeName: "日本語" },
  mr: { englishName: "Marathi", nativeName: "मराठी" },
  vi: { englishName: "Vietnamese", nativeName: "Tiếng Việt" },
  te: { englishName: "Telugu", nativeName: "తెలుగు" },
  ha: { englishName: "Hausa", nativeName: "Hausa" },
  tr: { englishName: "Turkish", nativeName: "Türkçe" },
  pa: { englishName: "Punjabi", nativeName: "ਪੰਜਾਬੀ" },
  sw: { englishName: "Swahili", nativeName: "Kiswahili" },
  fil: { englishName: "Filipino", nativeName: "Filipino" },
  ta: { englishName: "Tamil", nativeName: "தமிழ்" },
  fa: { englishName: "Persian", nativeName: "فارسی", isRtl: true },
  ko: { englishName: "Korean", nativeName: "한국어" },
  th: { englishName: "Thai", nativeName: "ไทย" },
  jv: { englishName: "Javanese", nativeName: "Jawa" },
  it: { englishName: "Italian", nativeName: "italiano" },
  gu: { englishName: "Gujarati", nativeName: "ગુજરાતી" },
  am: { englishName: "Amharic", nativeName: "አማርኛ" },
  kn: { englishName: "Kannada", nativeName: "ಕನ್ನಡ" },
  ml: { englishName: "Malayalam", nativeName: "മലയാളം" },
  pl: { englishName: "Polish", nativeName: "polski" },
  uk: { englishName: "Ukrainian", nativeName: "українська" },
  ms: { englishName: "Malay", nativeName: "Melayu" },
  ps: { englishName: "Pashto", nativeName: "پښتو", isRtl: true },
  uz: { englishName: "Uzbek", nativeName: "o‘zbek" },
  az: { englishName: "Azerbaijani", nativeName: "azərbaycan" },
  kk: { englishName: "Kazakh", nativeName: "қазақ тілі" },
  ky: { englishName: "Kyrgyz", nativeName: "кыргызча" },
  tg: { englishName: "Tajik", nativeName: "тоҷикӣ" },
  tk: { englishName: "Turkmen", nativeName: "türkmen dili" },
  so: { englishName: "Somali", nativeName: "Soomaali" },
  sd: { englishName: "Sindhi", nativeName: "سنڌي", isRtl: true },
  ku: { englishName: "Kurdish", nativeName: "kurdî (kurmancî)" },
  ckb: { englishName: "Central Kurdish", nativeName: "کوردیی ناوەندی", isRtl: true },
  ug: { englishName: "Uyghur", nativeName: "ئۇيغۇرچە", isRtl: true },
  sq: { englishName: "Albanian", nativeName: "shqip" },
  bs: { englishName: "Bosnian", nativeName: "bosanski" },
  su: { englishName: "Sundanese", nativeName: "Basa Sunda" },
  yo: { englishName: "Yoruba", nativeName: "Èdè Yorùbá" },
  my: { englishName: "Burmese", nativeName: "မြန်မာ" },
  ne: { englishName: "Nepali", nativeName: "नेपाली" },
  si: { englishName: "Sinhala", nativeName: "සිංහල" },
  km: { englishName: "Khmer", nativeName: "ខ្មែរ" },
  nl: { englishName: "Dutch", nativeName: "Nederlands" },
  ro: { englishName: "Romanian", nativeName: "română" },
  el: { englishName: "Greek", nativeName: "Ελληνικά" },
  hu: { englishName: "Hungarian", nativeName: "magyar" },
  cs: { englishName: "Czech", nativeName: "čeština" },
  sv: { englishName: "Swedish", nativeName: "svenska" },
  he: { englishName: "Hebrew", nativeName: "עברית", isRtl: true },
  sr: { englishName: "Serbian", nativeName: "српски" },
  bg: { englishName: "Bulgarian", nativeName: "български" },
  hr: { englishName: "Croatian", nativeName: "hrvatski" },
  da: { englishName: "Danish", nativeName: "dansk" },
  fi: { englishName: "Finnish", nativeName: "suomi" },
  nb: { englishName: "Norwegian Bokmål", nativeName: "norsk bokmål" },
  sk: { englishName: "Slovak", nativeName: "slovenčina" },
  ca: { englishName: "Catalan", nativeName: "català" },
  af: { englishName: "Afrikaans", nativeName: "Afrikaans" },
  hy: { englishName: "Armenian", nativeName: "հայերեն" },
  ka: { englishName: "Georgian", nativeName: "ქართული" },
  lt: { englishName: "Lithuanian", nativeName: "lietuvių" },
  sl: { englishName: "Slovenian", nativeName: "slovenščina" },
  lv: { englishName: "Latvian", nativeName: "latviešu" },
};

const CALL_ONLY_DEFINITIONS = {
  yue: { englishName: "Cantonese", nativeName: "粵語" },
  et: { englishName: "Estonian", nativeName: "eesti" },
  is: { englishName: "Icelandic", nativeName: "íslenska" },
  mk: { englishName: "Macedonian", nativeName: "македонски" },
  be: { englishName: "Belarusian", nativeName: "беларуская" },
  cy: { englishName: "Welsh", nativeName: "Cymraeg" },
  ga: { englishName: "Irish", nativeName: "Gaeilge" },
  mt: { englishName: "Maltese", nativeName: "Malti" },
  lo: { englishName: "Lao", nativeName: "ລາວ" },
  ff: { englishName: "Fula", nativeName: "Pulaar" },
  mn: { englishName: "Mongolian", nativeName: "монгол" },
  or: { englishName: "Odia", nativeName: "ଓଡ଼ିଆ" },
  as: { englishName: "Assamese", nativeName: "অসমীয়া" },
  ig: { englishName: "Igbo", nativeName: "Igbo" },
  zu: { englishName: "Zulu", nativeName: "isiZulu" },
  om: { englishName: "Oromo", nativeName: "Oromoo" },
  wo: { englishName: "Wolof", nativeName: "Wolof" },
  tt: { englishName: "Tatar", nativeName: "татар" },
  gl: { englishName: "Galician", nativeName: "galego" },
  eu: { englishName: "Basque", nativeName: "euskara" },
  lb: { englishName: "Luxembourgish", nativeName: "Lëtzebuergesch" },
};

/** A language of the interface. */
export type InterfaceLocaleTag = keyof typeof INTERFACE_DEFINITIONS;

/** A language of the call. Every interface language is one. */
export type LocaleTag = InterfaceLocaleTag | keyof typeof CALL_ONLY_DEFINITIONS;

export interface Locale<Tag extends LocaleTag = LocaleTag> extends Required<LocaleDefinition> {
  tag: Tag;
}

const DEFINITIONS: Record<LocaleTag, LocaleDefinition> = {
  ...INTERFACE_DEFINITIONS,
  ...CALL_ONLY_DEFINITIONS,
};

function listTags<Tag extends string>(definitions: Record<Tag, LocaleDefinition>): Tag[] {
  return Object.keys(definitions).filter((key): key is Tag => key in definitions);
}

export function getLocale<Tag extends LocaleTag>(tag: Tag): Locale<Tag> {
  const { englishName, nativeName, isRtl = false } = DEFINITIONS[tag];
  return { tag, englishName, nativeName, isRtl };
}

export const DEFAULT_LOCALE_TAG = "en";

export const LOCALE_TAGS = listTags(DEFINITIONS);
export const INTERFACE_LOCALE_TAGS = listTags(INTERFACE_DEFINITIONS);

export const localeTagSchema = z.enum(LOCALE_TAGS);
export const interfaceLocaleTagSchema = z.enum(INTERFACE_LOCALE_TAGS);
