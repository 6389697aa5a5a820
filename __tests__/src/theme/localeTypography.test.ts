import { getLocale } from "@wakeline/common/locales/locales";

import { getLocaleTypography } from "../../../src/theme/localeTypography";

it.each(["en", "de", "tr"] as const)("uses Outfit for %s", (tag) => {
  expect(getLocaleTypography(getLocale(tag)).usesSystemFont).toBe(false);
});

it.each(["ar", "ja", "ru", "vi"] as const)("uses the system font for %s", (tag) => {
  expect(getLocaleTypography(getLocale(tag)).usesSystemFont).toBe(true);
});
