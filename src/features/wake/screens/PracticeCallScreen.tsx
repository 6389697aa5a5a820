import type { ReactNode } from "react";
import { StatusBar } from "react-native";

import { AppThemeProvider } from "../../../components/AppThemeProvider";
import { SafeAreaFrame } from "../../../components/SafeAreaFrame";
import { usePracticeCall } from "../hooks/usePracticeCall";
import { WakeScreen } from "./WakeScreen";

export function PracticeCallScreen(): ReactNode {
  const { isShown } = usePracticeCall();

  return (
    <AppThemeProvider scheme="dark">
      <StatusBar barStyle="light-content" />
      {isShown ? <WakeScreen /> : <SafeAreaFrame>{null}</SafeAreaFrame>}
    </AppThemeProvider>
  );
}
