import { Hct, hexFromArgb } from "@material/material-color-utilities";
import type { MD3Theme } from "react-native-paper";

import type { ThemeDefinition } from "./themeDefinitions";

export type ColorScheme = "light" | "dark";

export type ThemeColors = MD3Theme["colors"] & {
  card: string;
  /** Text over a painted scene, in every theme. */
  onScene: string;
  /** A panel over a painted scene, opaque enough that no detail of the scene competes with text. */
  scenePanel: string;
};

const ERROR_FAMILY = { hue: 25, chroma: 84 };

/** Assigns Material 3's color roles. Each role is a tone (0 to 100) for light, then for dark. */
export function createColors(definition: ThemeDefinition, scheme: ColorScheme): ThemeColors {
  function createToneSelector({
    hue,
    chroma,
  }: ThemeDefinition["primary"]): (lightTone: number, darkTone: number) => string {
    return (lightTone, darkTone) =>
      hexFromArgb(Hct.from(hue, chroma, scheme === "light" ? lightTone : darkTone).toInt());
  }

  const getPrimary = createToneSelector(definition.primary);
  const getContainer = createToneSelector({
    ...definition.primary,
    chroma: Math.min(definition.primary.chroma, 26),
  });
  const getSecondary = createToneSelector({
    ...definition.primary,
    chroma: Math.min(definition.primary.chroma, 15),
  });
  const getAccent = createToneSelector(definition.accent);
  const getNeutral = createToneSelector(definition.neutral);
  const getError = createToneSelector(ERROR_FAMILY);
  const getErrorContainer = createToneSelector({ ...ERROR_FAMILY, chroma: 32 });
  const card = getNeutral(100, 13);
  const onSurface = getNeutral(10, 92);

  return {
    primary: getPrimary(40, 80),
    onPrimary: getPrimary(100, 16),
    primaryContainer: getContainer(89, 28),
    onPrimaryContainer: getContainer(12, 92),
    secondary: getSecondary(40, 80),
    onSecondary: getSecondary(100, 20),
    secondaryContainer: getSecondary(90, 26),
    onSecondaryContainer: getSecondary(10, 92),
    tertiary: getAccent(42, 78),
    onTertiary: getAccent(100, 16),
    tertiaryContainer: getAccent(91, 26),
    onTertiaryContainer: getAccent(12, 92),
    error: getError(40, 80),
    onError: getError(100, 20),
    errorContainer: getErrorContainer(92, 22),
    onErrorContainer: getError(12, 92),
    background: getNeutral(96, 6),
    onBackground: onSurface,
    surface: getNeutral(96, 6),
    onSurface,
    surfaceVariant: getNeutral(91, 22),
    onSurfaceVariant: getNeutral(34, 76),
    surfaceDisabled: `${onSurface}1f`,
    onSurfaceDisabled: `${onSurface}70`,
    outline: getNeutral(50, 58),
    outlineVariant: getNeutral(86, 26),
    inverseSurface: getNeutral(20, 90),
    inverseOnSurface: getNeutral(95, 16),
    inversePrimary: getPrimary(80, 38),
    shadow: "#000000",
    scrim: "#000000",
    backdrop: "#00000099",
    elevation: {
      level0: "transparent",
      level1: card,
      level2: card,
      level3: getNeutral(100, 17),
      level4: getNeutral(100, 19),
      level5: getNeutral(100, 22),
    },
    card,
    onScene: "#ffffff",
    scenePanel: "#06121aeb",
  };
}
