import type { ThemeId } from "../models/Settings";

/** A color family in Material's HCT space. */
interface HueAndChroma {
  hue: number;
  chroma: number;
}

export interface ThemeDefinition {
  name: "harbor" | "ember" | "pine" | "midnight" | "orchid" | "dune" | "rose" | "slate";
  primary: HueAndChroma;
  accent: HueAndChroma;
  neutral: HueAndChroma;
}

export const THEME_DEFINITIONS: Record<ThemeId, ThemeDefinition> = {
  1: {
    name: "harbor",
    primary: { hue: 198, chroma: 40 },
    accent: { hue: 30, chroma: 66 },
    neutral: { hue: 198, chroma: 7 },
  },
  2: {
    name: "ember",
    primary: { hue: 40, chroma: 62 },
    accent: { hue: 240, chroma: 40 },
    neutral: { hue: 45, chroma: 7 },
  },
  3: {
    name: "pine",
    primary: { hue: 150, chroma: 40 },
    accent: { hue: 65, chroma: 50 },
    neutral: { hue: 140, chroma: 7 },
  },
  4: {
    name: "midnight",
    primary: { hue: 268, chroma: 54 },
    accent: { hue: 82, chroma: 52 },
    neutral: { hue: 268, chroma: 14 },
  },
  5: {
    name: "orchid",
    primary: { hue: 315, chroma: 50 },
    accent: { hue: 175, chroma: 40 },
    neutral: { hue: 315, chroma: 9 },
  },
  6: {
    name: "dune",
    primary: { hue: 82, chroma: 42 },
    accent: { hue: 210, chroma: 38 },
    neutral: { hue: 88, chroma: 9 },
  },
  7: {
    name: "rose",
    primary: { hue: 2, chroma: 58 },
    accent: { hue: 140, chroma: 32 },
    neutral: { hue: 2, chroma: 7 },
  },
  8: {
    name: "slate",
    primary: { hue: 250, chroma: 14 },
    accent: { hue: 50, chroma: 60 },
    neutral: { hue: 250, chroma: 3 },
  },
};
