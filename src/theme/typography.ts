import type { MD3Theme } from "react-native-paper";

type Font = MD3Theme["fonts"]["bodyLarge"];

/** Each name is both the font's file name (Android) and its PostScript name (iOS). */
export const fontFaces = {
  extraLight: { fontFamily: "Outfit-ExtraLight", fontWeight: "200" },
  regular: { fontFamily: "Outfit-Regular", fontWeight: "400" },
  medium: { fontFamily: "Outfit-Medium", fontWeight: "500" },
  semiBold: { fontFamily: "Outfit-SemiBold", fontWeight: "600" },
} as const;

function createFont(face: keyof typeof fontFaces, fontSize: number, lineHeight: number): Font {
  // Letter spacing would break the joins of Arabic and Indic scripts.
  return { ...fontFaces[face], fontSize, lineHeight, letterSpacing: 0 };
}

/** The display sizes are for digits. The other line heights leave room for tall scripts. */
export const typography = {
  displayLarge: createFont("medium", 56, 68),
  displayMedium: createFont("medium", 44, 54),
  displaySmall: createFont("medium", 36, 46),
  headlineLarge: createFont("semiBold", 32, 46),
  headlineMedium: createFont("semiBold", 28, 40),
  headlineSmall: createFont("semiBold", 24, 36),
  titleLarge: createFont("medium", 21, 32),
  titleMedium: createFont("medium", 17, 26),
  titleSmall: createFont("medium", 15, 23),
  bodyLarge: createFont("regular", 17, 26),
  bodyMedium: createFont("regular", 15, 23),
  bodySmall: createFont("regular", 13, 20),
  labelLarge: createFont("medium", 15, 23),
  labelMedium: createFont("medium", 12, 18),
  labelSmall: createFont("medium", 11, 17),
};

export type TextVariant = keyof typeof typography;

/** Large type grows less than body text, as it does in both systems' own apps. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = typography[variant];
  if (fontSize >= typography.headlineMedium.fontSize) return 1.3;
  return fontSize >= typography.titleLarge.fontSize ? 1.6 : 2;
}
