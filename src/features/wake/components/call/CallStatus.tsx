import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { roundedRingingMsAtom } from "../../../../atoms/wake";
import { AppIcon } from "../../../../components/AppIcon";
import { AppText, TabularText } from "../../../../components/AppText";
import { Row } from "../../../../components/layout";
import type { CallState } from "../../../../core/wake/WakeState";
import { useFormatter } from "../../../../hooks/useFormatter";

const STATUS_ICONS = {
  connecting: "phone-ring",
  live: "access-point",
  recorded: "voicemail",
} as const;

const ElapsedText = styled(TabularText)`
  flex-shrink: 0;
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
      <AppText color="onScene" maxFontSizeMultiplier={1.3}>
        {t(`wakeCall.${status}`)}
      </AppText>
      <ElapsedText variant="labelLarge" color="onScene" maxFontSizeMultiplier={1.3}>
        {formatElapsed(ringingMs)}
      </ElapsedText>
    </Row>
  );
}
