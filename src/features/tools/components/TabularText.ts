import styled from "styled-components/native";

import { AppText } from "../../../components/AppText";

/** Digits of equal width, which neither jitter while they count nor misalign in a column. */
export const TabularText = styled(AppText)`
  font-variant: tabular-nums;
`;
