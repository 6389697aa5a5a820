import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../../components/AppButton";
import { AppSlider } from "../../../../components/AppSlider";
import { AppText } from "../../../../components/AppText";
import { IconAction } from "../../../../components/IconAction";
import { CenteredColumn, Row } from "../../../../components/layout";
import { LiveText } from "../../../../components/LiveText";
import { Sheet, SheetContent } from "../../../../components/Sheet";
import { joinDetails } from "../../../../core/i18n/joinDetails";
import { findNextTime } from "../../../../core/prayer/upcomingTimes";
import { MINUTE_MS } from "../../../../core/time/units";
import { toLocalTime } from "../../../../core/time/zonedTime";
import { useFormatter } from "../../../../hooks/useFormatter";
import { MIN_SUHOOR_OFFSET_MIN, type PrayerConfig } from "../../../../models/PrayerConfig";
import { useLocationClock } from "../../hooks/useLocationClock";
import { describeSuhoorOffset } from "../../services/prayerTexts";

const MAX_LEAD_MIN = -MIN_SUHOOR_OFFSET_MIN;

interface SuhoorOffsetSheetProps {
  config: PrayerConfig;
  onSave: (suhoorOffsetMin: number) => void;
  onClose: () => void;
}

/** Edits a draft, because each saved value replans every Fajr alarm. */
export function SuhoorOffsetSheet({ config, onSave, onClose }: SuhoorOffsetSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { nowMs } = useLocationClock(config);
  const [leadMin, setLeadMin] = useState(Math.abs(config.suhoorOffsetMin));
  const ringMs = findNextTime(config, nowMs, ["fajr"]).epochMs - leadMin * MINUTE_MS;
  const title = t("prayerSettings.suhoorOffset");

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetContent>
        <CenteredColumn>
          <LiveText variant="headlineSmall" isCentered>
            {describeSuhoorOffset(t, -leadMin)}
          </LiveText>
          <AppText color="onSurfaceVariant" isCentered>
            {joinDetails([
              t("alarms.fajrLabel"),
              formatTime(toLocalTime(ringMs, config.location.timeZone)),
            ])}
          </AppText>
        </CenteredColumn>
        <Row $gap="md">
          <IconAction
            icon="minus"
            containerColor="surfaceVariant"
            label={t("time.decrease", { field: title })}
            disabled={leadMin === 0}
            onPress={() => setLeadMin(leadMin - 1)}
          />
          <AppSlider
            label={t("time.minute")}
            minimumValue={0}
            maximumValue={MAX_LEAD_MIN}
            step={1}
            value={leadMin}
            onValueChange={(value) => setLeadMin(Math.round(value))}
          />
          <IconAction
            icon="plus"
            containerColor="surfaceVariant"
            label={t("time.increase", { field: title })}
            disabled={leadMin === MAX_LEAD_MIN}
            onPress={() => setLeadMin(leadMin + 1)}
          />
        </Row>
        <AppButton label={t("common.save")} onPress={() => onSave(-leadMin)} />
      </SheetContent>
    </Sheet>
  );
}
