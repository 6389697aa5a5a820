import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styled from "styled-components/native";

import { spacing } from "../theme/tokens";
import { Fill } from "./layout";
import { FLOATING_ACTION_CLEARANCE } from "./ScrollContent";
import { SnackbarHost } from "./SnackbarHost";

export interface SafeAreaFrameProps {
  /** Drawn edge to edge, behind the system bars. */
  background?: ReactNode;
  floatingAction?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const Root = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const SnackbarSlot = styled.View<{ $isRaised: boolean }>`
  position: absolute;
  bottom: ${({ $isRaised }) => ($isRaised ? FLOATING_ACTION_CLEARANCE - spacing.lg : 0)}px;
  width: 100%;
`;

const FloatingActionSlot = styled.View`
  position: absolute;
  bottom: ${spacing.lg}px;
  inset-inline-end: ${spacing.lg}px;
`;

const Footer = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px ${spacing.lg}px;
`;

/** The wrapper of every screen: safe areas, keyboard avoidance and the snackbar. */
export function SafeAreaFrame({
  background,
  floatingAction,
  footer,
  children,
}: SafeAreaFrameProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : bottom;

  // The keyboard covers the bottom inset, so the offset keeps it from being left free twice.
  return (
    <Root behavior="padding" keyboardVerticalOffset={-bottomInset}>
      {background}
      <Fill
        style={{
          marginTop: top,
          marginBottom: bottomInset,
          marginHorizontal: Math.max(left, right),
        }}
      >
        <Fill>
          {children}
          <SnackbarSlot $isRaised={Boolean(floatingAction)}>
            <SnackbarHost />
          </SnackbarSlot>
          {floatingAction && <FloatingActionSlot>{floatingAction}</FloatingActionSlot>}
        </Fill>
        {footer && <Footer>{footer}</Footer>}
      </Fill>
    </Root>
  );
}
