import type { ReactNode } from "react";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import styled from "styled-components/native";

import { radius, spacing } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { Row } from "./layout";

const DeleteBackground = styled(Row)`
  flex: 1;
  justify-content: space-between;
  margin: 1px;
  padding: ${spacing.xl}px;
  border-radius: ${radius.lg}px;
  background-color: ${({ theme }) => theme.colors.errorContainer};
`;

function renderDeleteBackground(): ReactNode {
  return (
    <DeleteBackground>
      <AppIcon name="trash-can-outline" color="onErrorContainer" />
      <AppIcon name="trash-can-outline" color="onErrorContainer" />
    </DeleteBackground>
  );
}

/** A shortcut only: the item must also be deletable without a gesture. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Swipeable
      renderLeftActions={renderDeleteBackground}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpen={onDelete}
    >
      {children}
    </Swipeable>
  );
}
