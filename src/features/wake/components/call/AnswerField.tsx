import { MAX_UTTERANCE_LENGTH } from "@wakeline/common/challenge/limits";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { FieldError } from "../../../../components/FieldError";
import { IconAction } from "../../../../components/IconAction";
import { Column, Row } from "../../../../components/layout";
import { radius, spacing, touchTarget } from "../../../../theme/tokens";
import { typography } from "../../../../theme/typography";
import { useWakeDispatch } from "../../hooks/useWakeDispatch";

interface AnswerFieldProps {
  isNumeric: boolean;
  autoFocus: boolean;
  onFocus: () => void;
}

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${touchTarget.ringing}px;
  padding: ${spacing.sm}px ${spacing.xl}px;
  border: 1px solid ${({ theme }) => theme.colors.outline};
  border-radius: ${radius.xl}px;
  background-color: ${({ theme }) => theme.colors.scenePanel};
  color: ${({ theme }) => theme.colors.onScene};
  font-family: ${typography.bodyLarge.fontFamily};
  font-size: ${typography.titleLarge.fontSize}px;
`;

export function AnswerField({ isNumeric, autoFocus, onFocus }: AnswerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
        <Input
          aria-label={t("numberPad.answer")}
          placeholder={t("numberPad.answer")}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          value={draft}
          onChangeText={editAnswer}
          onSubmitEditing={sendAnswer}
          autoFocus={autoFocus}
          onFocus={onFocus}
          autoComplete="off"
          inputMode={isNumeric ? "numeric" : "text"}
          enterKeyHint="send"
          keyboardAppearance="dark"
          submitBehavior="submit"
        />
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
