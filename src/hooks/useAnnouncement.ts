import { useCallback, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useIsScreenVisible } from "./useIsScreenVisible";
import { useServices } from "./useServices";

/** The Ringer's maximum, which leaves time to find the next control after the announcement. */
const DUCK_DURATION_MS = 10_000;

/** Returns a function that has a running screen reader say `text` over a lowered tone. */
export function useAnnounce(): (text: string) => Promise<void> {
  const { logError, ringer } = useServices();

  return useCallback(
    async (text) => {
      try {
        if (!(await AccessibilityInfo.isScreenReaderEnabled())) return;
        AccessibilityInfo.announceForAccessibility(text);
        await ringer.duckTone(DUCK_DURATION_MS);
      } catch (error) {
        logError("Announcing to the screen reader failed", error);
      }
    },
    [logError, ringer],
  );
}

/** Announces `text` when it changes, and when the screen becomes visible. */
export function useAnnouncement(text: string | null): void {
  const announceText = useAnnounce();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (isVisible && text !== null) void announceText(text);
  }, [announceText, isVisible, text]);
}
