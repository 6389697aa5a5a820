import type { ReactNode } from "react";

import { AppThemeProvider } from "../../../components/AppThemeProvider";
import { SafeAreaFrame } from "../../../components/SafeAreaFrame";
import { useDarkSystemBars } from "../../../hooks/useDarkSystemBars";
import { usePracticeCall } from "../hooks/usePracticeCall";
import { WakeScreen } from "./WakeScreen";

export function PracticeCallScreen(): ReactNode {
  const { isShown } = usePracticeCall();
  useDarkSystemBars();

  return (
    <AppThemeProvider scheme="dark">
      {isShown ? <WakeScreen /> : <SafeAreaFrame>{null}</SafeAreaFrame>}
    </AppThemeProvider>
  );
}
