import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps } from "react-native-paper";
import { useTheme } from "styled-components/native";

import { radius } from "../theme/tokens";
import { FieldError } from "./FieldError";
import { Column } from "./layout";

const OUTLINE_STYLE = { borderRadius: radius.md };

interface TextFieldProps extends Omit<TextInputProps, "error" | "label" | "value" | "maxLength"> {
  label: string;
  value: string;
  errorMessage?: string;
  /** Longer text is kept and reported, not truncated. Surrounding whitespace does not count. */
  lengthLimit?: number;
  /** The color behind the field. */
  surface?: "background" | "card";
}

export function TextField({
  label,
  value,
  errorMessage,
  lengthLimit = Infinity,
  surface = "background",
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const message =
    value.trim().length > lengthLimit ? t("common.tooLong", { limit: lengthLimit }) : errorMessage;

  return (
    <Column $gap="xs">
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        value={value}
        error={message !== undefined}
        outlineStyle={OUTLINE_STYLE}
        style={{ backgroundColor: colors[surface] }}
        {...props}
      />
      <FieldError message={message} />
    </Column>
  );
}
