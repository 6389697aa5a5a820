import { Provider as StoreProvider, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { i18nAtom } from "../atoms/localization";
import type { Services } from "../atoms/Services";
import { AppThemeProvider } from "../components/AppThemeProvider";
import { ServicesContext } from "../hooks/useServices";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const i18n = useAtomValue(i18nAtom, { store: services.store });

  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <AppThemeProvider>{children}</AppThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
