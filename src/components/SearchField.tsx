import type { ReactNode } from "react";
import styled, { useTheme } from "styled-components/native";

import { radius, spacing, touchTarget } from "../theme/tokens";
import { typography } from "../theme/typography";
import { AppIcon } from "./AppIcon";
import { Row } from "./layout";

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

const Container = styled(Row)`
  gap: ${spacing.md}px;
  margin: 0 ${spacing.lg}px ${spacing.sm}px;
  padding: 0 ${spacing.lg}px;
  border-radius: ${radius.xl}px;
  background-color: ${({ theme }) => theme.colors.surfaceVariant};
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${touchTarget.ringing}px;
  color: ${({ theme }) => theme.colors.onSurface};
  font-family: ${typography.bodyLarge.fontFamily};
  font-size: ${typography.bodyLarge.fontSize}px;
`;

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Container>
      <AppIcon name="magnify" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChange}
      />
    </Container>
  );
}
