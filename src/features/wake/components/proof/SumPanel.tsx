import { formatExpression } from "@wakeline/common/challenge/arithmetic";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { LeftToRight } from "../../../../components/layout";
import { NumberPad } from "../../../../components/NumberPad";
import { ScenePanel } from "../../../../components/sceneSurfaces";
import { typesetSums } from "../../../../core/i18n/typesetSums";
import { useAnnounce, useAnnouncement } from "../../../../hooks/useAnnouncement";
import { useFormatter } from "../../../../hooks/useFormatter";
import type { WakeSession } from "../../../../models/WakeRecord";
import { spacing } from "../../../../theme/tokens";
import { useWakeDispatch } from "../../hooks/useWakeDispatch";

const MAX_ANSWER_LENGTH = 3;

const Equation = styled(LeftToRight)`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: ${spacing.sm}px;
  margin-bottom: ${spacing.sm}px;
`;

interface SumPanelProps {
  session: WakeSession;
  instruction: string;
}

export function SumPanel({ session, instruction }: SumPanelProps): ReactNode {
  const { t } = useTranslation();
  const { localizeDigits } = useFormatter();
  const dispatch = useWakeDispatch();
  const announceText = useAnnounce();
  const [digits, setDigits] = useState("");
  const expression = typesetSums(localizeDigits(formatExpression(session.sum)));
  const message = session.hasFailedSum ? t("system.sumIncorrect") : instruction;
  useAnnouncement(`${message}\n${expression}`);

  function changeDigits(value: string): void {
    setDigits(value);
    void announceText(localizeDigits(value) || expression);
  }

  function submitDigits(): void {
    if (digits === "") return;
    setDigits("");
    dispatch({ type: "sumSubmitted", answer: Number(digits) });
  }

  return (
    <ScenePanel>
      <AppText variant="titleMedium" color={session.hasFailedSum ? "error" : "onScene"} isCentered>
        {message}
      </AppText>
      <Equation>
        <AppText role="heading" variant="displaySmall" color="onScene">
          {`${expression} =`}
        </AppText>
        <AppText
          aria-label={`${t("numberPad.answer")}: ${localizeDigits(digits)}`}
          variant="displaySmall"
          color="primary"
        >
          {localizeDigits(digits) || "?"}
        </AppText>
      </Equation>
      <NumberPad
        value={digits}
        maxLength={MAX_ANSWER_LENGTH}
        onChange={changeDigits}
        submit={{ icon: "check", label: t("numberPad.submit"), onPress: submitDigits }}
        keyColor="surfaceDisabled"
      />
    </ScenePanel>
  );
}
