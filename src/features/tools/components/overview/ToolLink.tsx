import type { ReactNode } from "react";
import styled from "styled-components/native";

import { AppIcon } from "../../../../components/AppIcon";
import { AppText, TabularText } from "../../../../components/AppText";
import { Fill } from "../../../../components/layout";
import { Touchable } from "../../../../components/Touchable";
import { useIsTextLarge } from "../../../../hooks/useIsTextLarge";
import { radius, spacing } from "../../../../theme/tokens";

export const TOOL_ART_SIZE = 68;

interface ToolLinkProps {
  art: ReactNode;
  title: string;
  /** What is running or next, as a `ToolStatus`. */
  status?: ReactNode;
  description: string | undefined;
  onPress: () => void;
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.md}px;
  border-radius: ${radius.lg}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

export function ToolStatus({ children }: { children: string }): ReactNode {
  return (
    <TabularText variant="titleSmall" color="primary">
      {children}
    </TabularText>
  );
}

export function ToolLink({ art, title, status, description, onPress }: ToolLinkProps): ReactNode {
  const isTextLarge = useIsTextLarge();

  return (
    <Container onPress={onPress}>
      {!isTextLarge && art}
      <Fill>
        <AppText variant="titleMedium">{title}</AppText>
        {status}
        {description !== undefined && <AppText color="onSurfaceVariant">{description}</AppText>}
      </Fill>
      <AppIcon name="chevron-right" />
    </Container>
  );
}
