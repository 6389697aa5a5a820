import { AccessibilityInfo } from "react-native";

import { useAsyncData } from "./useAsyncData";

function detectScreenReader(): Promise<boolean> {
  return AccessibilityInfo.isScreenReaderEnabled();
}

export function useIsScreenReaderEnabled(): boolean {
  return useAsyncData(detectScreenReader).data ?? false;
}
