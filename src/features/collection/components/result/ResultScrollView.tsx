import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useIsScreenVisible } from "../../../../hooks/useIsScreenVisible";
import { spacing } from "../../../../theme/tokens";
import { SCROLL_DELAY_MS } from "./timeline";

const CONTENT_STYLE = { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg };

interface ResultScrollViewProps {
  hasUnlocks: boolean;
  children: ReactNode;
}

/** Scrolls to the unlocks once they have appeared, because a short screen hides them. */
export function ResultScrollView({ hasUnlocks, children }: ResultScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [hasUserScrolled, setHasUserScrolled] = useState(false);
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const shouldScroll = hasUnlocks && isVisible && !isMotionReduced && !hasUserScrolled;

  useEffect(() => {
    if (!shouldScroll) return undefined;
    const timer = setTimeout(() => scrollViewRef.current?.scrollToEnd(), SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldScroll]);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      persistentScrollbar
      contentContainerStyle={CONTENT_STYLE}
      onScrollBeginDrag={() => setHasUserScrolled(true)}
    >
      {children}
    </ScrollView>
  );
}
