import { atom, useAtomValue } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { StatusBar } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { isDarkScreenOpenAtom } from "../atoms/display";
import { IsCoveredContext } from "../hooks/useIsScreenVisible";
import { useServices } from "../hooks/useServices";
import { RootStack } from "../navigation/RootStack";
import type { StackScreens, TabScreens } from "../navigation/types";
import { FEATURES } from "./features";
import { OverlayHost } from "./OverlayHost";

const TAB_SCREENS: TabScreens = Object.assign({}, ...FEATURES.map(({ tabScreens }) => tabScreens));
const STACK_SCREENS: StackScreens = Object.assign(
  {},
  ...FEATURES.map(({ stackScreens }) => stackScreens),
);
const OVERLAYS = FEATURES.flatMap(({ overlay }) => overlay ?? []);

const visibleOverlayAtom = atom((get) => OVERLAYS.find(({ isVisibleAtom }) => get(isVisibleAtom)));

const NavigatorLayer = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

export function AppRoot(): ReactNode {
  const { display } = useServices();
  const overlay = useAtomValue(visibleOverlayAtom);
  const isCovered = overlay !== undefined;
  const isDarkScreenOpen = useAtomValue(isDarkScreenOpenAtom);
  const isDark = useTheme().dark || isCovered || isDarkScreenOpen;

  // A launch into a ring skips the navigator. Once mounted it stays, so a ring loses no form.
  const [isNavigatorMounted, setIsNavigatorMounted] = useState(false);
  if (!isCovered && !isNavigatorMounted) setIsNavigatorMounted(true);

  useEffect(() => display.setShowOverLockScreen(isCovered), [display, isCovered]);
  useEffect(() => display.setNavigationBarScheme(isDark ? "dark" : "light"), [display, isDark]);

  return (
    <>
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      <NavigatorLayer aria-hidden={isCovered}>
        <IsCoveredContext value={isCovered}>
          {isNavigatorMounted && (
            <RootStack tabScreens={TAB_SCREENS} stackScreens={STACK_SCREENS} />
          )}
        </IsCoveredContext>
      </NavigatorLayer>
      {overlay && (
        <OverlayHost>
          <overlay.Component />
        </OverlayHost>
      )}
    </>
  );
}
