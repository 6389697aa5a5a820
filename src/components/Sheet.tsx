import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import styled from "styled-components/native";

import { radius, spacing, touchTarget } from "../theme/tokens";
import { AppModal, type AppModalProps } from "./AppModal";
import { AppText } from "./AppText";
import { IconAction } from "./IconAction";
import { Column, Fill, Row } from "./layout";

const DISMISS_DISTANCE = 80;
const SHRINK_STYLE = { flexShrink: 1 };

const Backdrop = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

const DismissArea = styled.Pressable`
  flex-grow: 1;
  min-height: ${touchTarget.standard}px;
`;

const Panel = styled.View<{ $bottomInset: number }>`
  flex-shrink: 1;
  padding-bottom: ${({ $bottomInset }) => $bottomInset + spacing.md}px;
  border-radius: ${radius.xl}px ${radius.xl}px 0 0;
  background-color: ${({ theme }) => theme.colors.card};
`;

const DragHandle = styled.View`
  align-self: center;
  width: 32px;
  height: 4px;
  margin-top: ${spacing.md}px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => theme.colors.outline};
`;

const Header = styled(Row)`
  padding-inline: ${spacing.lg}px ${spacing.xs}px;
`;

/** Pads content of a sheet that is not a list of rows. */
export const SheetContent = styled(Column)`
  gap: ${spacing.lg}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

/** A scrollable bottom sheet that is open while mounted. */
export function Sheet({ title, onClose, children }: AppModalProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withSpring(0));
    },
  });

  return (
    <AppModal title={title} onClose={onClose}>
      <Backdrop>
        <DismissArea
          aria-hidden
          tabIndex={-1}
          style={{ marginTop: insets.top }}
          onPress={onClose}
        />
        <Animated.View style={[SHRINK_STYLE, offsetStyle]}>
          <Panel $bottomInset={insets.bottom}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <DragHandle />
                <Header>
                  <Fill>
                    <AppText role="heading" variant="titleLarge">
                      {title}
                    </AppText>
                  </Fill>
                  <IconAction icon="close" label={t("common.close")} onPress={onClose} />
                </Header>
              </View>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
          </Panel>
        </Animated.View>
      </Backdrop>
    </AppModal>
  );
}
