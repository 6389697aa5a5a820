import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { Column, Row, SplitRow } from "../../../../components/layout";
import { getAverageTimeToWakeMs, getTimeToWakeMs } from "../../../../core/progress/morningMetrics";
import { SECOND_MS } from "../../../../core/time/units";
import { useFormatter } from "../../../../hooks/useFormatter";
import type { Morning } from "../../../../models/Morning";
import { QUICK_STAR_LIMIT_MS } from "../../../../models/stars";
import { radius, spacing } from "../../../../theme/tokens";

/** Up to this many bars, each has its own label. */
export const LABELED_BAR_COUNT = 7;

const PLOT_HEIGHT = 104;
const MIN_SCALE_MS = 1.25 * QUICK_STAR_LIMIT_MS;

/** Oldest first. */
interface SeriesProps {
  series: Morning[];
}

const Content = styled(Column)`
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px ${spacing.lg}px;
`;

const PlotArea = styled(Row)`
  align-items: flex-end;
  height: ${PLOT_HEIGHT}px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.outlineVariant};
`;

const Slot = styled.View`
  flex: 1;
  max-width: ${100 / LABELED_BAR_COUNT}%;
  align-items: center;
`;

const Bar = styled.View<{ $isQuick: boolean }>`
  width: 60%;
  min-height: 3px;
  border-radius: 6px 6px 0 0;
  background-color: ${({ theme, $isQuick }) => ($isQuick ? theme.colors.primary : theme.colors.outline)};
`;

const GiveUpMark = styled.View`
  width: 8px;
  height: 8px;
  margin: 2px 0;
  border: 2px solid ${({ theme }) => theme.colors.tertiary};
  border-radius: ${radius.full}px;
`;

const LimitLine = styled.View`
  position: absolute;
  width: 100%;
  height: 1px;
  background-color: ${({ theme }) => theme.colors.tertiary};
`;

const LimitSample = styled(LimitLine)`
  position: relative;
  width: 16px;
`;

function Plot({ series }: SeriesProps): ReactNode {
  const scaleMs = Math.max(MIN_SCALE_MS, ...series.map((morning) => getTimeToWakeMs(morning) ?? 0));
  const toHeight = (durationMs: number): number => (PLOT_HEIGHT * durationMs) / scaleMs;

  return (
    <PlotArea>
      <LimitLine style={{ bottom: toHeight(QUICK_STAR_LIMIT_MS) }} />
      {series.map((morning) => {
        const timeToWakeMs = getTimeToWakeMs(morning);
        return (
          <Slot key={morning.id}>
            {timeToWakeMs === null ? (
              <GiveUpMark />
            ) : (
              <Bar $isQuick={morning.stars.quick} style={{ height: toHeight(timeToWakeMs) }} />
            )}
          </Slot>
        );
      })}
    </PlotArea>
  );
}

function ChartLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="labelMedium" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
      {children}
    </AppText>
  );
}

function DateAxis({ series }: SeriesProps): ReactNode {
  const { formatDate } = useFormatter();

  if (series.length > LABELED_BAR_COUNT) {
    return (
      <SplitRow>
        {[...series.slice(0, 1), ...series.slice(-1)].map(({ id, date }) => (
          <ChartLabel key={id}>{formatDate(date, "dayMonth")}</ChartLabel>
        ))}
      </SplitRow>
    );
  }
  return (
    <Row>
      {series.map(({ id, date }) => (
        <Slot key={id}>
          <ChartLabel>{formatDate(date, "weekdayNarrow")}</ChartLabel>
        </Slot>
      ))}
    </Row>
  );
}

function Legend({ series }: SeriesProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();

  return (
    <SplitRow>
      <Row $gap="sm">
        <LimitSample />
        <ChartLabel>
          {t("mornings.quickLimit", { duration: formatDuration(QUICK_STAR_LIMIT_MS) })}
        </ChartLabel>
      </Row>
      {series.some(({ gaveUp }) => gaveUp) && (
        <Row $gap="sm">
          <GiveUpMark />
          <ChartLabel>{t("mornings.gaveUp")}</ChartLabel>
        </Row>
      )}
    </SplitRow>
  );
}

/** `mornings` is newest first. Screen readers get the average here, and each value from its row. */
export function WakeTimeChart({ mornings }: { mornings: Morning[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const averageMs = getAverageTimeToWakeMs(mornings);
  const series = [...mornings].reverse();
  if (averageMs === null) return null;

  return (
    <Content>
      <Column accessible>
        <AppText color="onSurfaceVariant">{t("mornings.average")}</AppText>
        <AppText variant="headlineSmall">{formatDuration(averageMs, SECOND_MS)}</AppText>
      </Column>
      <Column aria-hidden $gap="xs">
        <Plot series={series} />
        <DateAxis series={series} />
        <Legend series={series} />
      </Column>
    </Content>
  );
}
