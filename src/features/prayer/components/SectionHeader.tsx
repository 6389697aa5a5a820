import type { ReactNode } from "react";
import styled from "styled-components/native";

import { AppText } from "../../../components/AppText";
import { Row } from "../../../components/layout";
import { SectionTitle } from "../../../components/Section";
import { spacing } from "../../../theme/tokens";

const Container = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
`;

const Detail = styled(AppText)`
  padding: 0 ${spacing.xs}px;
`;

export function SectionHeader({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <Container>
      <SectionTitle>{title}</SectionTitle>
      <Detail color="onSurfaceVariant">{detail}</Detail>
    </Container>
  );
}
