import { getActiveChallenge } from "@wakeline/common/challenge/TestProgress";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { IconAction } from "../../../../components/IconAction";
import { Column, Row } from "../../../../components/layout";
import type { CallState } from "../../../../core/wake/WakeState";
import type { CallTest, WakeSession } from "../../../../models/WakeRecord";
import { touchTarget } from "../../../../theme/tokens";
import { useWakeDispatch } from "../../hooks/useWakeDispatch";
import { HangUpButton } from "../HangUpButton";
import { AnswerField } from "./AnswerField";
import { VoiceControls } from "./VoiceControls";

interface CallControlsProps {
  session: WakeSession;
  test: CallTest;
  call: CallState;
}

// Give-up stays at the far side from Send, so that a sleepy thumb cannot confuse them.
const SecondaryRow = styled(Row)`
  justify-content: space-between;
`;

/** Speech comes first. Typing is always one tap away, and is the only way without a recognizer. */
export function CallControls({ session, test, call }: CallControlsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useWakeDispatch();
  const [isKeyboardChosen, setIsKeyboardChosen] = useState(false);

  function startSpeaking(): void {
    setIsKeyboardChosen(false);
    dispatch({ type: "callInput", input: { type: "microphonePressed" } });
  }

  if (call.acceptsSpeech && !isKeyboardChosen) {
    return (
      <VoiceControls
        session={session}
        isListening={call.phase === "listening" && call.nextTurnAtMs === null}
        onKeyboardPress={() => setIsKeyboardChosen(true)}
        onMicrophonePress={startSpeaking}
      />
    );
  }
  return (
    <Column $gap="sm">
      <AnswerField
        isNumeric={getActiveChallenge(test.progress).type === "math"}
        autoFocus={isKeyboardChosen}
        onFocus={() => setIsKeyboardChosen(true)}
      />
      <SecondaryRow $gap="sm">
        <HangUpButton session={session} />
        {call.acceptsSpeech && (
          <IconAction
            icon="microphone-outline"
            label={t("wakeCall.speak")}
            size={touchTarget.ringing}
            color="onScene"
            containerColor="scenePanel"
            onPress={startSpeaking}
          />
        )}
      </SecondaryRow>
    </Column>
  );
}
