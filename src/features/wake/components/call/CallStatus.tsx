import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { roundedRingingMsAtom } from "../../../../atoms/wake";
import { AppIcon } from "../../../../components/AppIcon";
import { Row } from "../../../../components/layout";
import type { CallState } from "../../../../core/wake/WakeState";
import { useFormatter } from "../../../../hooks/useFormatter";
import { SceneText } from "../scenePanels";

const STATUS_ICONS = {
  connecting: "phone-ring",
  live: "access-point",
  recorded: "voicemail",
} as const;

const ElapsedText = styled(SceneText)`
  font-variant: tabular-nums;
`;

/** Says whether the call is live or recorded, and how long the alarm has rung. */
export function CallStatus({ call }: { call: CallState }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatter();
  const ringingMs = useAtomValue(roundedRingingMsAtom);
  const status = call.kind === "live" && call.openedAtMs === null ? "connecting" : call.kind;

  return (
    <Row $gap="sm">
      <AppIcon
        name={STATUS_ICONS[status]}
        size={18}
        color={status === "live" ? "tertiary" : "onScene"}
      />
      <SceneText>{t(`wakeCall.${status}`)}</SceneText>
      <ElapsedText variant="labelLarge">{formatElapsed(ringingMs)}</ElapsedText>
    </Row>
  );
}
