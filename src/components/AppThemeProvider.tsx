import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import { ThemeProvider } from "styled-components/native";

import { userSettingsAtom } from "../atoms/settings";
import type { ColorScheme } from "../theme/createColors";
import { getTheme } from "../theme/getTheme";

interface AppThemeProviderProps {
  /** Overrides the user's choice, for a screen that is always dark. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export function AppThemeProvider({ scheme, children }: AppThemeProviderProps): ReactNode {
  const { themeId, darkMode } = useAtomValue(userSettingsAtom);
  const isSystemDark = useColorScheme() === "dark";
  const userScheme = (darkMode ?? isSystemDark) ? "dark" : "light";
  const theme = getTheme(themeId, scheme ?? userScheme);

  return (
    <PaperThemeProvider theme={theme}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaperThemeProvider>
  );
}
