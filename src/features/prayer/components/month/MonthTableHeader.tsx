import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { PRAYER_TIME_NAMES } from "../../../../models/PrayerConfig";
import { PRAYER_ICONS } from "../prayerIcons";
import { DateCell, HijriDayCell, TableRow, TimeCell } from "./tableCells";

/** Hidden from screen readers, because each row's label names its times. */
export function MonthTableHeader(): ReactNode {
  const { t } = useTranslation();

  return (
    <TableRow aria-hidden>
      <DateCell />
      <HijriDayCell>
        <AppIcon name="moon-waning-crescent" size={16} color="tertiary" />
      </HijriDayCell>
      {PRAYER_TIME_NAMES.map((name) => (
        <TimeCell key={name}>
          <AppIcon name={PRAYER_ICONS[name]} size={20} color="primary" />
          <AppText
            variant="labelSmall"
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.8}
          >
            {t(`prayerNames.${name}`)}
          </AppText>
        </TimeCell>
      ))}
    </TableRow>
  );
}
