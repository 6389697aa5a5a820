import { getLocale } from "@wakeline/common/locales/locales";
import { useAtomValue } from "jotai";
import { type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import { ThemeProvider } from "styled-components/native";

import { interfaceLocaleAtom } from "../atoms/localization";
import { userSettingsAtom } from "../atoms/settings";
import type { ColorScheme } from "../theme/createColors";
import { getTheme } from "../theme/getTheme";
import { getLocaleTypography } from "../theme/localeTypography";

interface AppThemeProviderProps {
  /** Overrides the user's choice, for a screen that is always dark. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export function AppThemeProvider({ scheme, children }: AppThemeProviderProps): ReactNode {
  const { themeId, darkMode } = useAtomValue(userSettingsAtom);
  const isSystemDark = useColorScheme() === "dark";
  const userScheme = (darkMode ?? isSystemDark) ? "dark" : "light";
  const locale = useAtomValue(interfaceLocaleAtom);
  const paperTheme = getTheme(themeId, scheme ?? userScheme);
  const theme = useMemo(
    () => ({ ...paperTheme, ...getLocaleTypography(getLocale(locale)) }),
    [locale, paperTheme],
  );

  return (
    <PaperThemeProvider theme={paperTheme}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaperThemeProvider>
  );
}
