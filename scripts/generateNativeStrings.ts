// Copies each locale's usage descriptions into the iOS string catalog.
import { readFileSync, writeFileSync } from "node:fs";

import { INTERFACE_LOCALE_TAGS } from "@wakeline/common/locales/locales";

const CATALOG_PATH = "ios/Wakeline/InfoPlist.xcstrings";

const strings: Record<
  string,
  { extractionState: "manual"; localizations: Record<string, object> }
> = {};

for (const locale of INTERFACE_LOCALE_TAGS.toSorted()) {
  const { iosUsage } = JSON.parse(readFileSync(`src/core/i18n/locales/${locale}.json`, "utf8"));
  for (const [key, value] of Object.entries(iosUsage)) {
    strings[key] ??= { extractionState: "manual", localizations: {} };
    strings[key].localizations[locale] = { stringUnit: { state: "translated", value } };
  }
}

writeFileSync(
  CATALOG_PATH,
  `${JSON.stringify({ sourceLanguage: "en", strings, version: "1.0" }, null, 2)}\n`,
);
console.log(`Wrote ${INTERFACE_LOCALE_TAGS.length} locales to ${CATALOG_PATH}`);
