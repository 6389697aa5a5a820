import type { ComponentProps, ReactNode } from "react";
import styled from "styled-components/native";

import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { EmptyStateArt } from "./art/EmptyStateArt";
import { CenteredColumn } from "./layout";

interface EmptyStateProps {
  subject: ComponentProps<typeof EmptyStateArt>["subject"];
  title?: string;
  message: string;
  /** The button that leads to the next step. */
  children?: ReactNode;
}

const Container = styled(CenteredColumn)`
  flex-grow: 1;
  justify-content: center;
  gap: ${spacing.md}px;
  padding: ${spacing.xl}px ${spacing.lg}px;
`;

export function EmptyState({ subject, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Container>
      <EmptyStateArt subject={subject} size={176} />
      {title !== undefined && (
        <AppText role="heading" variant="headlineSmall" isCentered>
          {title}
        </AppText>
      )}
      <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
      {children}
    </Container>
  );
}
