import { type ReactNode, useEffect } from "react";
import { StatusBar } from "react-native";

import { useDarkSystemBars } from "../../../../hooks/useDarkSystemBars";
import { useKeepAwake } from "../../../../hooks/useKeepAwake";
import { useServices } from "../../../../hooks/useServices";

/** While mounted, keeps the screen on, allows landscape and hides the status bar. */
export function BedsideDisplayMode(): ReactNode {
  const { display } = useServices();
  useKeepAwake();
  useDarkSystemBars();

  useEffect(() => {
    display.setLandscapeAllowed(true);
    return () => display.setLandscapeAllowed(false);
  }, [display]);

  return <StatusBar hidden />;
}
