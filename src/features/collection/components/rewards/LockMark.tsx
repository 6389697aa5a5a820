import type { ReactNode } from "react";
import styled from "styled-components/native";

import { AppIcon } from "../../../../components/AppIcon";
import type { Lock } from "../../../../core/progress/rewardAccess";
import { radius, spacing } from "../../../../theme/tokens";

const Corner = styled.View`
  position: absolute;
  bottom: ${spacing.xs}px;
  inset-inline-end: ${spacing.xs}px;
  padding: ${spacing.xs}px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

/** Marks the corner of a thumbnail whose item cannot be used. */
export function LockMark({ lock }: { lock: Lock }): ReactNode {
  return (
    <Corner>
      {lock.reason === "premium" ? (
        <AppIcon name="crown" size={14} color="tertiary" />
      ) : (
        <AppIcon name="lock" size={14} />
      )}
    </Corner>
  );
}
