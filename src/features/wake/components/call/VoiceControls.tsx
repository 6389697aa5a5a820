import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { Row } from "../../../../components/layout";
import type { WakeSession } from "../../../../models/WakeRecord";
import { useHangUp } from "../../hooks/useHangUp";
import { RoundControl } from "./RoundControl";

interface VoiceControlsProps {
  session: WakeSession;
  isListening: boolean;
  onKeyboardPress: () => void;
  onMicrophonePress: () => void;
}

const ControlRow = styled(Row)`
  align-items: flex-start;
`;

export function VoiceControls(props: VoiceControlsProps): ReactNode {
  const { session, isListening, onKeyboardPress, onMicrophonePress } = props;
  const { t } = useTranslation();
  const hangUp = useHangUp(session);

  return (
    <ControlRow $gap="sm">
      <RoundControl icon="keyboard-outline" label={t("wakeCall.type")} onPress={onKeyboardPress} />
      <RoundControl
        icon={isListening ? "microphone" : "microphone-outline"}
        label={t(isListening ? "wakeCall.listening" : "wakeCall.speak")}
        variant={isListening ? "active" : "neutral"}
        onPress={onMicrophonePress}
      />
      {hangUp && (
        <RoundControl
          icon={hangUp.waitText === null ? "phone-hangup" : "lock-outline"}
          label={hangUp.label}
          countdownText={hangUp.waitText}
          variant={hangUp.waitText === null ? "destructive" : "neutral"}
          onPress={hangUp.onPress}
        />
      )}
    </ControlRow>
  );
}
