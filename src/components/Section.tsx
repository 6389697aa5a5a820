import type { ReactNode } from "react";
import styled from "styled-components/native";

import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Card, Column } from "./layout";

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

const InsetText = styled(AppText)`
  padding: 0 ${spacing.xs}px;
`;

const RowGroup = styled(Card)`
  padding: ${spacing.xs}px 0;
  overflow: hidden;
`;

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <InsetText role="heading" variant="titleSmall" color="primary">
      {children}
    </InsetText>
  );
}

/** A titled card of rows. */
export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <Column $gap="sm">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <RowGroup>{children}</RowGroup>
      {footnote !== undefined && (
        <InsetText variant="bodySmall" color="onSurfaceVariant">
          {footnote}
        </InsetText>
      )}
    </Column>
  );
}
