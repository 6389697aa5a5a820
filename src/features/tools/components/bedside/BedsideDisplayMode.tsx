import { type ReactNode, useEffect } from "react";
import { StatusBar } from "react-native";

import { isDarkScreenOpenAtom } from "../../../../atoms/display";
import { useKeepAwake } from "../../../../hooks/useKeepAwake";
import { useServices } from "../../../../hooks/useServices";

/** While mounted, keeps the screen on, allows landscape and hides the status bar. */
export function BedsideDisplayMode(): ReactNode {
  const { display, store } = useServices();
  useKeepAwake();

  useEffect(() => {
    function setModeEnabled(isEnabled: boolean): void {
      display.setLandscapeAllowed(isEnabled);
      store.set(isDarkScreenOpenAtom, isEnabled);
    }

    setModeEnabled(true);
    return () => setModeEnabled(false);
  }, [display, store]);

  return <StatusBar hidden />;
}
