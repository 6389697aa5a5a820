import { MAX_UTTERANCE_LENGTH } from "@wakeline/common/challenge/limits";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppTextInput } from "../../../../components/AppTextInput";
import { FieldError } from "../../../../components/FieldError";
import { IconAction } from "../../../../components/IconAction";
import { Column, Row } from "../../../../components/layout";
import { radius, spacing, touchTarget } from "../../../../theme/tokens";
import { useWakeDispatch } from "../../hooks/useWakeDispatch";

interface AnswerFieldProps {
  isNumeric: boolean;
  autoFocus: boolean;
  onFocus: () => void;
}

const InputOutline = styled(Row)`
  flex: 1;
  min-height: ${touchTarget.ringing}px;
  padding: 0 ${spacing.xl}px;
  border: 1px solid ${({ theme }) => theme.colors.outline};
  border-radius: ${radius.xl}px;
  background-color: ${({ theme }) => theme.colors.scenePanel};
`;

export function AnswerField({ isNumeric, autoFocus, onFocus }: AnswerFieldProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useWakeDispatch();
  const [draft, setDraft] = useState("");
  const text = draft.trim();
  const isTooLong = text.length > MAX_UTTERANCE_LENGTH;
  const canSend = text !== "" && !isTooLong;

  function editAnswer(value: string): void {
    setDraft(value);
    dispatch({ type: "callInput", input: { type: "answerEdited" } });
  }

  function sendAnswer(): void {
    if (!canSend) return;
    setDraft("");
    dispatch({ type: "callInput", input: { type: "answerSubmitted", text } });
  }

  return (
    <Column $gap="xs">
      <FieldError
        message={isTooLong ? t("common.tooLong", { limit: MAX_UTTERANCE_LENGTH }) : undefined}
      />
      <Row $gap="sm">
        <InputOutline>
          <AppTextInput
            aria-label={t("numberPad.answer")}
            placeholder={t("numberPad.answer")}
            maxFontSizeMultiplier={1.5}
            value={draft}
            onChangeText={editAnswer}
            onSubmitEditing={sendAnswer}
            autoFocus={autoFocus}
            onFocus={onFocus}
            autoComplete="off"
            inputMode={isNumeric ? "numeric" : "text"}
            enterKeyHint="send"
            submitBehavior="submit"
          />
        </InputOutline>
        <IconAction
          icon="arrow-up"
          label={t("wakeCall.send")}
          size={touchTarget.ringing}
          color="onPrimary"
          containerColor="primary"
          disabled={!canSend}
          onPress={sendAnswer}
        />
      </Row>
    </Column>
  );
}
