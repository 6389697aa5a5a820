import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";
import { useTheme } from "styled-components/native";

import { isOnboardedAtom } from "../atoms/settings";
import { useServices } from "../hooks/useServices";
import type { AppTheme } from "../theme/getTheme";
import { MainTabs } from "./MainTabs";
import { renderScreenLayout } from "./renderScreenLayout";
import type { StackScreens, TabScreens } from "./types";

const Stack = createNativeStackNavigator();

// On iOS 26 a swipe anywhere goes back, which conflicts with sliders and with swipe to delete.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

interface RootStackProps {
  tabScreens: TabScreens;
  stackScreens: StackScreens;
}

function createNavigationTheme({ colors, dark }: AppTheme): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

export const RootStack = memo(function RootStack({
  tabScreens,
  stackScreens,
}: RootStackProps): ReactNode {
  const { display } = useServices();
  const theme = useTheme();
  const isOnboarded = useAtomValue(isOnboardedAtom);
  const { Onboarding, ...mainScreens } = stackScreens;

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      direction={display.getLayoutDirection()}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {isOnboarded && (
          <Stack.Screen name="Tabs">{() => <MainTabs screens={tabScreens} />}</Stack.Screen>
        )}
        {Object.entries(isOnboarded ? mainScreens : { Onboarding }).map(
          ([name, component]) =>
            component && <Stack.Screen key={name} name={name} component={component} />,
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
