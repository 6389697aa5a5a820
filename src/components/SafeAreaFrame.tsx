import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styled from "styled-components/native";

import { spacing } from "../theme/tokens";
import { Fill } from "./layout";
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

const FloatingLayer = styled.View`
  position: absolute;
  inset: 0;
  justify-content: flex-end;
`;

const FloatingActionSlot = styled.View`
  align-self: flex-end;
  margin: ${spacing.lg}px;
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

  return (
    <Root behavior="padding">
      {background}
      <Fill
        style={{
          marginTop: top,
          marginBottom: isAboveTabBar ? 0 : bottom,
          marginHorizontal: Math.max(left, right),
        }}
      >
        <Fill>
          {children}
          <FloatingLayer pointerEvents="box-none">
            <SnackbarHost />
            {floatingAction && <FloatingActionSlot>{floatingAction}</FloatingActionSlot>}
          </FloatingLayer>
        </Fill>
        {footer && <Footer>{footer}</Footer>}
      </Fill>
    </Root>
  );
}
