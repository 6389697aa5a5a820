import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import styled from "styled-components/native";

import { AppText } from "../../../components/AppText";
import { Fill, Row, SplitRow } from "../../../components/layout";
import { spacing } from "../../../theme/tokens";
import { MeterBar } from "./MeterBar";

export const GOAL_ART_SIZE = 56;

interface GoalRowProps {
  art: ReactNode;
  name: string;
  count: number;
  target: number;
}

const Content = styled(Row)`
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

const ArtSlot = styled.View<{ $isEarned: boolean }>`
  opacity: ${({ $isEarned }) => ($isEarned ? 1 : 0.45)};
`;

/** A badge or clock tier, with the progress toward it. */
export function GoalRow({ art, name, count, target }: GoalRowProps): ReactNode {
  const { t } = useTranslation();
  const isEarned = count >= target;
  const statusText = isEarned
    ? t("badges.earned")
    : t("collection.countOf", { value: count, total: target });

  return (
    <Content accessible role="group" aria-label={`${name}, ${statusText}`}>
      <ArtSlot $isEarned={isEarned}>{art}</ArtSlot>
      {isEarned ? (
        <Fill>
          <AppText variant="titleSmall">{name}</AppText>
          <AppText variant="bodySmall" color="primary">
            {statusText}
          </AppText>
        </Fill>
      ) : (
        <Fill $gap="xs">
          <SplitRow>
            <AppText variant="titleSmall">{name}</AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {statusText}
            </AppText>
          </SplitRow>
          <View aria-hidden>
            <MeterBar label={name} value={count} max={target} />
          </View>
        </Fill>
      )}
    </Content>
  );
}
