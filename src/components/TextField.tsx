import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, type TextInputProps } from "react-native";
import styled from "styled-components/native";

import { useFormatter } from "../hooks/useFormatter";
import { radius, spacing } from "../theme/tokens";
import { AppText, type ColorName } from "./AppText";
import { AppTextInput } from "./AppTextInput";
import { FieldError } from "./FieldError";
import { Column, Row } from "./layout";

interface TextFieldProps extends Omit<
  TextInputProps,
  "value" | "maxLength" | "onFocus" | "onBlur"
> {
  label: string;
  value: string;
  errorMessage?: string;
  /** Longer text is kept and reported, not truncated. Surrounding whitespace does not count. */
  lengthLimit?: number;
  /** Shown at the end of the input. */
  suffix?: string;
}

const Outline = styled.Pressable<{ $color: ColorName }>`
  padding: ${spacing.xs}px ${spacing.lg}px;
  border: 1px solid ${({ theme, $color }) => theme.colors[$color]};
  border-radius: ${radius.md}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const InputRow = styled(Row)`
  gap: ${spacing.sm}px;
  min-height: 32px;
`;

/** A Material text field whose label wraps. Paper's truncates long labels and clips tall scripts. */
export function TextField({
  label,
  value,
  errorMessage,
  lengthLimit = Infinity,
  suffix,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { localizeDigits } = useFormatter();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  const { length } = value.trim();
  const isTooLong = length > lengthLimit;
  const message = isTooLong ? t("common.tooLong", { limit: lengthLimit }) : errorMessage;
  // The keyboard can cover the message, so the input itself shows the count.
  const shownSuffix = isTooLong ? localizeDigits(`${length}/${lengthLimit}`) : suffix;
  const focusColor = isFocused ? "primary" : null;
  const stateColor = message === undefined ? focusColor : "error";

  return (
    <Column $gap="xs">
      <Outline
        accessible={false}
        tabIndex={-1}
        $color={stateColor ?? "outline"}
        onPress={() => inputRef.current?.focus()}
      >
        <AppText aria-hidden variant="bodySmall" color={stateColor ?? "onSurfaceVariant"}>
          {label}
        </AppText>
        <InputRow>
          <AppTextInput
            ref={inputRef}
            aria-label={label}
            enterKeyHint="done"
            value={value}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
          />
          {shownSuffix !== undefined && (
            <AppText color={stateColor ?? "onSurfaceVariant"} maxFontSizeMultiplier={1.3}>
              {shownSuffix}
            </AppText>
          )}
        </InputRow>
      </Outline>
      <FieldError message={message} />
    </Column>
  );
}
