import type { ReactNode } from "react";
import styled from "styled-components/native";

import { AppText } from "../../../components/AppText";
import { SplitRow } from "../../../components/layout";
import { SectionTitle } from "../../../components/Section";
import { spacing } from "../../../theme/tokens";

const Detail = styled(AppText)`
  padding: 0 ${spacing.xs}px;
`;

export function SectionHeader({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <SplitRow>
      <SectionTitle>{title}</SectionTitle>
      <Detail color="onSurfaceVariant">{detail}</Detail>
    </SplitRow>
  );
}
