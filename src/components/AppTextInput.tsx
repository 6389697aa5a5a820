import type { ReactNode, Ref } from "react";
import { type TextInput, type TextInputProps } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { useServices } from "../hooks/useServices";
import { getMaxFontScale, typography } from "../theme/typography";

interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

const Input = styled.TextInput`
  flex: 1;
  align-self: stretch;
  min-width: 0;
  padding: 0;
  color: ${({ theme }) => theme.colors.onSurface};
  ${({ theme }) => (theme.usesSystemFont ? "" : `font-family: ${typography.bodyLarge.fontFamily};`)}
  font-size: ${typography.bodyLarge.fontSize}px;
`;

/** A themed input without a border, which fills the rest of a `Row`. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const { colors, dark } = useTheme();
  // React Native mirrors the alignment of text, but not that of an input.
  const textAlign = useServices().display.getLayoutDirection() === "rtl" ? "right" : "left";

  return (
    <Input
      keyboardAppearance={dark ? "dark" : "light"}
      maxFontSizeMultiplier={getMaxFontScale("bodyLarge")}
      placeholderTextColor={colors.onSurfaceVariant}
      selectionColor={colors.outline}
      cursorColor={colors.primary}
      style={[{ textAlign }, style]}
      {...inputProps}
    />
  );
}
