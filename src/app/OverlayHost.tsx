import { type ReactNode, useEffect } from "react";
import { BackHandler, Keyboard } from "react-native";
import styled from "styled-components/native";

import { AppThemeProvider } from "../components/AppThemeProvider";
import { useKeepAwake } from "../hooks/useKeepAwake";

const OverlayLayer = styled.View`
  position: absolute;
  inset: 0;
  background-color: ${({ theme }) => theme.colors.background};
`;

/** Hosts a ring screen: always dark, with the screen on and Android's back button disabled. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  useKeepAwake();

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => subscription.remove();
  }, []);

  return (
    <AppThemeProvider scheme="dark">
      <OverlayLayer>{children}</OverlayLayer>
    </AppThemeProvider>
  );
}
