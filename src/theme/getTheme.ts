import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import type { ThemeId } from "../models/Settings";
import { type ColorScheme, createColors, type ThemeColors } from "./createColors";
import { THEME_DEFINITIONS } from "./themeDefinitions";
import { fontFaces, typography } from "./typography";

/** Read by both Paper and styled-components. */
export type AppTheme = Omit<MD3Theme, "colors"> & { colors: ThemeColors };

const themeCache: Record<string, AppTheme> = {};

export function getTheme(themeId: ThemeId, scheme: ColorScheme): AppTheme {
  return (themeCache[`${themeId}/${scheme}`] ??= {
    ...(scheme === "dark" ? MD3DarkTheme : MD3LightTheme),
    colors: createColors(THEME_DEFINITIONS[themeId], scheme),
    fonts: { ...typography, default: { ...fontFaces.regular, letterSpacing: 0 } },
  });
}
