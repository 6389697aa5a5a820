import styled from "styled-components/native";

import { CenteredColumn, Row } from "../../../../components/layout";
import { spacing } from "../../../../theme/tokens";

export const TableRow = styled(Row)`
  padding: ${spacing.xs}px;
`;

export const DateCell = styled(CenteredColumn)`
  flex: 0.85;
`;

export const HijriDayCell = styled(CenteredColumn)`
  flex: 0.45;
`;

export const TimeCell = styled(CenteredColumn)`
  flex: 1;
`;
