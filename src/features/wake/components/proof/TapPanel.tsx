import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { wakeStateAtom } from "../../../../atoms/wake";
import { AppButton } from "../../../../components/AppButton";
import { AppText } from "../../../../components/AppText";
import { ScenePanel } from "../../../../components/sceneSurfaces";
import { isCapturing } from "../../../../core/wake/WakeState";
import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import { typography } from "../../../../theme/typography";
import { useWakeDispatch } from "../../hooks/useWakeDispatch";
import { MicrophoneMeter } from "./MicrophoneMeter";

const ANY_SOUND_MESSAGE_KEYS = {
  idle: "wakeProof.hint",
  calibrating: "wakeProof.calibrating",
  listening: "wakeProof.knockNow",
  cooldown: "wakeProof.notHeard",
} as const;

const WATER_MESSAGE_KEYS = {
  ...ANY_SOUND_MESSAGE_KEYS,
  idle: "wakeProof.waterHint",
  listening: "wakeProof.waterNow",
} as const;

const tapAttemptAtom = atom((get) => get(wakeStateAtom).tapAttempt);

const MessageArea = styled.View`
  justify-content: center;
  min-height: ${2 * typography.titleMedium.lineHeight}px;
`;

interface TapPanelProps {
  requiresWater: boolean;
  /** Otherwise the sum is the prompt that the screen reader announces first. */
  isOnlyMethod: boolean;
}

export function TapPanel({ requiresWater, isOnlyMethod }: TapPanelProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useWakeDispatch();
  const attempt = useAtomValue(tapAttemptAtom);
  const phase = attempt?.phase ?? "idle";
  const message = t((requiresWater ? WATER_MESSAGE_KEYS : ANY_SOUND_MESSAGE_KEYS)[phase]);
  // Speech during calibration would be measured as the noise floor.
  const isAnnounced = phase === "idle" ? isOnlyMethod : phase !== "calibrating";
  useAnnouncement(isAnnounced ? message : null);

  return (
    <ScenePanel $gap="sm">
      <MessageArea>
        <AppText variant="titleMedium" color="onScene" isCentered>
          {message}
        </AppText>
      </MessageArea>
      {isCapturing(attempt) ? (
        <MicrophoneMeter />
      ) : (
        <AppButton
          size="ringing"
          icon="ear-hearing"
          label={t("wakeProof.listen")}
          disabled={phase === "cooldown"}
          onPress={() => dispatch({ type: "tap", event: { type: "listenPressed" } })}
        />
      )}
    </ScenePanel>
  );
}
