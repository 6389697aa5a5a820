import { useAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import styled from "styled-components/native";

import { snackbarMessageAtom } from "../atoms/snackbar";
import { useIsScreenVisible } from "../hooks/useIsScreenVisible";
import { radius, spacing, touchTarget } from "../theme/tokens";
import { AppText } from "./AppText";
import { Row } from "./layout";
import { Touchable } from "./Touchable";

const DISPLAY_DURATION_MS = 7_000;

const Bar = styled(Row)`
  margin: ${spacing.sm}px ${spacing.lg}px;
  border-radius: ${radius.md}px;
  background-color: ${({ theme }) => theme.colors.inverseSurface};
`;

const Message = styled(AppText)`
  flex: 1;
  padding: ${spacing.md}px ${spacing.lg}px;
`;

const Action = styled(Touchable)`
  justify-content: center;
  min-height: ${touchTarget.standard}px;
  padding: 0 ${spacing.lg}px;
`;

export function SnackbarHost(): ReactNode {
  const [pendingMessage, setMessage] = useAtom(snackbarMessageAtom);
  const message = useIsScreenVisible() ? pendingMessage : null;

  useEffect(() => {
    if (message === null) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, setMessage]);

  if (message === null) return null;
  const { text, action } = message;

  function handleActionPress(): void {
    setMessage(null);
    action?.onPress();
  }

  return (
    <Bar>
      <Message color="inverseOnSurface">{text}</Message>
      {action && (
        <Action onPress={handleActionPress}>
          <AppText variant="labelLarge" color="inversePrimary">
            {action.label}
          </AppText>
        </Action>
      )}
    </Bar>
  );
}
