import { type ReactNode, useEffect, useRef, useState } from "react";
import { type LayoutChangeEvent, ScrollView } from "react-native";

import { Column } from "../../../components/layout";
import { spacing } from "../../../theme/tokens";

const CONTENT_STYLE = {
  flexGrow: 1,
  gap: spacing.sm,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.sm,
};

interface RingScrollViewProps {
  /** The part that may scroll out of view on a short screen or behind the keyboard. */
  header: ReactNode;
  children: ReactNode;
}

/** Shows as much of `children` as fits, from their top, until the user scrolls. */
export function RingScrollView({ header, children }: RingScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [childrenHeight, setChildrenHeight] = useState(0);
  const [hasUserScrolled, setHasUserScrolled] = useState(false);
  const scrollOffset = Math.max(0, contentHeight - Math.max(childrenHeight, viewportHeight));

  useEffect(() => {
    if (!hasUserScrolled) scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [hasUserScrolled, scrollOffset]);

  function handleViewportLayout({ nativeEvent }: LayoutChangeEvent): void {
    setViewportHeight(nativeEvent.layout.height);
    setHasUserScrolled(false);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      onLayout={handleViewportLayout}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onScrollBeginDrag={() => setHasUserScrolled(true)}
    >
      {header}
      <Column
        $gap="sm"
        onLayout={({ nativeEvent }: LayoutChangeEvent) =>
          setChildrenHeight(nativeEvent.layout.height)
        }
      >
        {children}
      </Column>
    </ScrollView>
  );
}
