import { argbFromHex, Contrast, lstarFromArgb } from "@material/material-color-utilities";

import { THEME_IDS } from "../../../src/models/Settings";
import { getTheme } from "../../../src/theme/getTheme";

const PAGE_TEXT_ROLES = ["onSurface", "onSurfaceVariant", "primary", "tertiary", "error"];

const TEXT_ROLES_BY_BACKGROUND = {
  background: PAGE_TEXT_ROLES,
  card: PAGE_TEXT_ROLES,
  surfaceVariant: ["onSurface", "onSurfaceVariant", "primary", "tertiary"],
  primary: ["onPrimary"],
  primaryContainer: ["onPrimaryContainer"],
  secondaryContainer: ["onSecondaryContainer", "primary"],
  tertiary: ["onTertiary"],
  tertiaryContainer: ["onTertiaryContainer"],
  errorContainer: ["onErrorContainer", "error"],
  inverseSurface: ["inverseOnSurface", "inversePrimary"],
};

describe.each(["light", "dark"] as const)("in %s mode", (scheme) => {
  it.each(THEME_IDS)("theme %d keeps text contrast at WCAG AA", (themeId) => {
    const { colors } = getTheme(themeId, scheme);
    const getTone = (role: string) => lstarFromArgb(argbFromHex(colors[role]));

    const failingPairs = Object.entries(TEXT_ROLES_BY_BACKGROUND).flatMap(([background, roles]) =>
      roles
        .filter((role) => Contrast.ratioOfTones(getTone(role), getTone(background)) < 4.5)
        .map((role) => `${role} on ${background}`),
    );

    expect(failingPairs).toEqual([]);
  });
});
