import { useSetAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { BackHandler, Keyboard } from "react-native";
import styled from "styled-components/native";

import { snackbarMessageAtom } from "../atoms/snackbar";
import { AppThemeProvider } from "../components/AppThemeProvider";
import { useKeepAwake } from "../hooks/useKeepAwake";

const OverlayLayer = styled.View`
  position: absolute;
  inset: 0;
  background-color: ${({ theme }) => theme.colors.background};
`;

/** Hosts a ring screen: always dark, with the screen on and Android's back button disabled. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const setSnackbarMessage = useSetAtom(snackbarMessageAtom);
  useKeepAwake();

  useEffect(() => {
    Keyboard.dismiss();
    setSnackbarMessage(null);
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => subscription.remove();
  }, [setSnackbarMessage]);

  return (
    <AppThemeProvider scheme="dark">
      <OverlayLayer>{children}</OverlayLayer>
    </AppThemeProvider>
  );
}
