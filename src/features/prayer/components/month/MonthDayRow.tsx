import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ViewProps } from "react-native";
import styled from "styled-components/native";

import { AppText, type ColorName, TabularText } from "../../../../components/AppText";
import type { MonthTableRow } from "../../../../core/prayer/computeMonthTable";
import { getWeekday, parseLocalDate } from "../../../../core/time/localDate";
import { useFormatter } from "../../../../hooks/useFormatter";
import { PRAYER_TIME_NAMES, type PrayerTimeName } from "../../../../models/PrayerConfig";
import { ESTIMATE_MARK, formatHijriDate } from "../../services/prayerTexts";
import { DateCell, HijriDayCell, TableRow, TimeCell } from "./tableCells";

const FRIDAY = 5;

type RowColors = Record<"container" | "content" | "detail" | "hijriDay", ColorName>;

const DEFAULT_COLORS: RowColors = {
  container: "card",
  content: "onSurface",
  detail: "onSurfaceVariant",
  hijriDay: "tertiary",
};
const FRIDAY_COLORS: RowColors = { ...DEFAULT_COLORS, container: "surfaceVariant" };
const TODAY_COLORS: RowColors = {
  container: "primary",
  content: "onPrimary",
  detail: "onPrimary",
  hijriDay: "onPrimary",
};

interface MonthDayRowProps extends Pick<ViewProps, "onLayout"> {
  row: MonthTableRow;
  isToday: boolean;
}

const Container = styled(TableRow)<{ $color: ColorName }>`
  margin-top: 1px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

export const MonthDayRow = memo(function MonthDayRow({
  row,
  isToday,
  onLayout,
}: MonthDayRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatTimeParts, localizeDigits } = useFormatter();
  const { date, hijriDate, isEstimate, localTimes } = row;
  const weekdayColors = getWeekday(date) === FRIDAY ? FRIDAY_COLORS : DEFAULT_COLORS;
  const colors = isToday ? TODAY_COLORS : weekdayColors;

  function describeTime(name: PrayerTimeName): string {
    const text = `${t(`prayerNames.${name}`)} ${formatTime(localTimes[name])}`;
    return isEstimate[name] ? `${text} (${t("prayer.estimate")})` : text;
  }

  function renderTime(name: PrayerTimeName): ReactNode {
    const { digits, period } = formatTimeParts(localTimes[name]);
    return (
      <TimeCell key={name}>
        <TabularText variant="bodySmall" color={colors.content}>
          {isEstimate[name] && ESTIMATE_MARK}
          {digits}
        </TabularText>
        {period !== null && (
          <AppText variant="labelSmall" color={colors.detail} numberOfLines={1}>
            {period}
          </AppText>
        )}
      </TimeCell>
    );
  }

  const labelParts = [
    ...(isToday ? [t("time.today")] : []),
    formatDate(date, "full"),
    formatHijriDate(t, hijriDate),
    ...PRAYER_TIME_NAMES.map(describeTime),
  ];

  return (
    <Container
      accessible
      role="listitem"
      aria-label={labelParts.join(", ")}
      $color={colors.container}
      onLayout={onLayout}
    >
      <DateCell>
        <AppText variant="labelLarge" color={colors.content}>
          {localizeDigits(parseLocalDate(date).day)}
        </AppText>
        <AppText variant="labelSmall" color={colors.detail} numberOfLines={1} adjustsFontSizeToFit>
          {formatDate(date, "weekdayShort")}
        </AppText>
      </DateCell>
      <HijriDayCell>
        <AppText variant="labelMedium" color={colors.hijriDay}>
          {localizeDigits(hijriDate.day)}
        </AppText>
      </HijriDayCell>
      {PRAYER_TIME_NAMES.map(renderTime)}
    </Container>
  );
});
