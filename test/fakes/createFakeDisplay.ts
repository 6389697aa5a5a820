import type { LayoutDirection } from "../../src/core/platform/system";

export function createFakeDisplay() {
  const display = {
    isKeptAwake: false,
    isShownOverLockScreen: false,
    isLandscapeAllowed: false,
    navigationBarScheme: "light",
    layoutDirection: "ltr" as LayoutDirection,
    setKeepAwake: (isEnabled: boolean) => void (display.isKeptAwake = isEnabled),
    setShowOverLockScreen: (isEnabled: boolean) => void (display.isShownOverLockScreen = isEnabled),
    setLandscapeAllowed: (isAllowed: boolean) => void (display.isLandscapeAllowed = isAllowed),
    setNavigationBarScheme: (scheme: string) => void (display.navigationBarScheme = scheme),
    getLayoutDirection: () => display.layoutDirection,
    reloadWithLayoutDirection: (direction: LayoutDirection) =>
      void (display.layoutDirection = direction),
  };
  return display;
}
