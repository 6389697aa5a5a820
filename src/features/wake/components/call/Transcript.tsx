import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { Column } from "../../../../components/layout";
import type { CallState, TranscriptLine } from "../../../../core/wake/WakeState";
import { radius, spacing } from "../../../../theme/tokens";

/** Reserves the height of a usual exchange, so that the prompt does not move with each line. */
const RESERVED_WINDOW_HEIGHT_RATIO = 0.16;

const Lines = styled(Column)<{ $minHeight: number }>`
  min-height: ${({ $minHeight }) => $minHeight}px;
`;

const Bubble = styled.View<{ $isReply: boolean }>`
  align-self: ${({ $isReply }) => ($isReply ? "flex-end" : "flex-start")};
  max-width: 94%;
  padding: ${spacing.sm}px ${spacing.lg}px;
  border-radius: ${radius.lg}px;
  background-color: ${({ theme, $isReply }) => theme.colors[$isReply ? "primary" : "scenePanel"]};
`;

export function Transcript({ call: { transcript, partialText } }: { call: CallState }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const lines: TranscriptLine[] =
    partialText === ""
      ? transcript
      : [...transcript.slice(-1), { speaker: "sleeper", text: partialText }];

  return (
    <Lines $gap="sm" $minHeight={Math.round(height * RESERVED_WINDOW_HEIGHT_RATIO)}>
      {lines.map(({ speaker, text }, index) => (
        <Bubble key={`${index}-${speaker}`} $isReply={speaker === "sleeper"}>
          {speaker === "caller" ? (
            <AppText variant="bodyLarge" color="onScene">
              {text}
            </AppText>
          ) : (
            <AppText
              aria-label={t("wakeCall.youSaid", { text })}
              variant="titleMedium"
              color="onPrimary"
              numberOfLines={2}
            >
              {text}
            </AppText>
          )}
        </Bubble>
      ))}
    </Lines>
  );
}
