import type { ReactNode } from "react";
import styled from "styled-components/native";

import { radius, spacing } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { AppTextInput } from "./AppTextInput";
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
  min-height: 56px;
  margin: 0 ${spacing.lg}px ${spacing.sm}px;
  padding: 0 ${spacing.lg}px;
  border-radius: ${radius.xl}px;
  background-color: ${({ theme }) => theme.colors.surfaceVariant};
`;

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  return (
    <Container>
      <AppIcon name="magnify" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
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
