import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import styled from "styled-components/native";

import { AppText, TabularText } from "../../../../components/AppText";
import { Card, Row } from "../../../../components/layout";
import { type Lap, listLaps } from "../../../../core/tools/laps";
import { useFormatter } from "../../../../hooks/useFormatter";
import { spacing } from "../../../../theme/tokens";
import { formatWithHundredths } from "../../services/toolTexts";

const RANK_COLORS = { fastest: "primary", slowest: "tertiary" } as const;
/** Three columns of times fit a 360 dp screen up to this font scale. */
const MAX_FONT_SCALE = 1.2;

const Container = styled(Card)`
  flex: 1;
  margin: 0 ${spacing.lg}px;
  padding: ${spacing.xs}px 0 0;
  overflow: hidden;
`;

const TableRow = styled(Row)`
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px ${spacing.md}px;
`;

const NumberCell = styled(Row)`
  flex: 1;
  flex-wrap: wrap;
  column-gap: ${spacing.sm}px;
`;

const TimeCell = styled(TabularText).attrs({ maxFontSizeMultiplier: MAX_FONT_SCALE })`
  flex: 1;
  text-align: end;
`;

const LapRow = memo(function LapRow({ number, durationMs, splitMs, rank }: Lap): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const color = rank === null ? "onSurface" : RANK_COLORS[rank];

  return (
    <TableRow accessible role="listitem">
      <NumberCell>
        <TabularText color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatter.localizeDigits(number)}
        </TabularText>
        {rank !== null && (
          <AppText variant="labelMedium" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(`stopwatch.${rank}`)}
          </AppText>
        )}
      </NumberCell>
      <TimeCell variant="titleSmall" color={color}>
        {formatWithHundredths(formatter, durationMs)}
      </TimeCell>
      <TimeCell color="onSurfaceVariant">{formatWithHundredths(formatter, splitMs)}</TimeCell>
    </TableRow>
  );
});

function renderLap({ item }: { item: Lap }): ReactElement {
  return <LapRow {...item} />;
}

export const LapTable = memo(function LapTable({ splitsMs }: { splitsMs: number[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <Container>
      <TableRow>
        <NumberCell>
          <AppText
            variant="bodySmall"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t("stopwatch.lap")}
          </AppText>
        </NumberCell>
        <TimeCell variant="bodySmall" color="onSurfaceVariant">
          {t("stopwatch.lapTime")}
        </TimeCell>
        <TimeCell variant="bodySmall" color="onSurfaceVariant">
          {t("stopwatch.total")}
        </TimeCell>
      </TableRow>
      <FlatList
        role="list"
        tabIndex={0}
        data={listLaps(splitsMs)}
        keyExtractor={({ number }) => String(number)}
        renderItem={renderLap}
      />
    </Container>
  );
});
