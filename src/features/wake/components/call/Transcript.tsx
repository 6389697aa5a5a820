import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { Column } from "../../../../components/layout";
import type { CallState, TranscriptLine } from "../../../../core/wake/WakeState";
import { radius, spacing } from "../../../../theme/tokens";
import { SceneText } from "../scenePanels";

const Lines = styled(Column)`
  flex-grow: 1;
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
  const lines: TranscriptLine[] =
    partialText === ""
      ? transcript
      : [...transcript.slice(-1), { speaker: "sleeper", text: partialText }];

  return (
    <Lines $gap="sm">
      {lines.map(({ speaker, text }, index) => (
        <Bubble key={index} $isReply={speaker === "sleeper"}>
          {speaker === "caller" ? (
            <SceneText variant="bodyLarge">{text}</SceneText>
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
