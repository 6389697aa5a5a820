import { type ExtractAtomValue, useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import styled from "styled-components/native";

import { snackbarMessageAtom } from "../atoms/snackbar";
import { useIsScreenReaderEnabled } from "../hooks/useIsScreenReaderEnabled";
import { useIsScreenVisible } from "../hooks/useIsScreenVisible";
import { radius, spacing, touchTarget } from "../theme/tokens";
import { AppText } from "./AppText";
import { Row } from "./layout";
import { Touchable } from "./Touchable";

const DISPLAY_DURATION_MS = 7_000;
/** Leaves time to move the screen reader's focus to the action. */
const SCREEN_READER_ACTION_DURATION_MS = 20_000;

const Bar = styled(Row)`
  flex-wrap: wrap;
  justify-content: flex-end;
  margin: ${spacing.sm}px ${spacing.lg}px;
  border-radius: ${radius.md}px;
  background-color: ${({ theme }) => theme.colors.inverseSurface};
`;

// Yoga ignores the basis of a lone child that can both grow and shrink, so the row would not wrap.
const Message = styled(AppText)`
  flex: 1 0 200px;
  padding: ${spacing.md}px ${spacing.lg}px;
`;

const Action = styled(Touchable)`
  justify-content: center;
  min-height: ${touchTarget.standard}px;
  padding: 0 ${spacing.lg}px;
`;

function Snackbar({
  message,
}: {
  message: NonNullable<ExtractAtomValue<typeof snackbarMessageAtom>>;
}): ReactNode {
  const { text, action } = message;
  const setMessage = useSetAtom(snackbarMessageAtom);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const durationMs =
    action && isScreenReaderEnabled ? SCREEN_READER_ACTION_DURATION_MS : DISPLAY_DURATION_MS;

  useEffect(() => AccessibilityInfo.announceForAccessibility(message.text), [message]);
  useEffect(() => {
    const timer = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, message, setMessage]);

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

export function SnackbarHost(): ReactNode {
  const message = useAtomValue(snackbarMessageAtom);
  const isVisible = useIsScreenVisible();
  return isVisible && message && <Snackbar message={message} />;
}
