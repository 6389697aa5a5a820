import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { Card, CenteredColumn, Column } from "../../../components/layout";
import { Notice } from "../../../components/Notice";
import { Section, SectionTitle } from "../../../components/Section";
import { TimeField } from "../../../components/TimeField";
import { TimeText } from "../../../components/TimeText";
import { ToggleRow } from "../../../components/ToggleRow";
import { WeekdayPicker } from "../../../components/WeekdayPicker";
import { joinDetails } from "../../../core/i18n/joinDetails";
import { MINUTE_MS } from "../../../core/time/units";
import { toLocalTime } from "../../../core/time/zonedTime";
import { useFormatter } from "../../../hooks/useFormatter";
import { useAlarmCalendar } from "../hooks/useAlarmCalendar";
import { findFirstRingMs } from "../services/findFirstRingMs";
import { setFajrMode } from "../services/setFajrMode";
import type { TemplateForm } from "./TemplateForm";

interface ScheduleFieldsProps {
  form: TemplateForm;
  showsCountdown?: boolean;
}

/** The fields that decide when an alarm rings. */
export function ScheduleFields({ form, showsCountdown }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatRepeatDays } = useFormatter();
  const navigation = useNavigation();
  const calendar = useAlarmCalendar();
  const { values, changeValues } = form;
  const { window, prayerConfig } = calendar;
  const ringMs = findFirstRingMs(values, calendar);
  const suhoorLeadMs = -(prayerConfig?.suhoorOffsetMin ?? 0) * MINUTE_MS;

  function handleFajrChange(isFajr: boolean): void {
    changeValues(setFajrMode(values, { isFajr }));
    if (isFajr && prayerConfig === null) navigation.navigate("PrayerLocation");
  }

  return (
    <>
      {ringMs === null ? (
        <Notice
          severity="info"
          message={t("alarmForm.fajrNeedsLocation")}
          actions={[
            { label: t("common.continue"), onPress: () => navigation.navigate("PrayerLocation") },
          ]}
        />
      ) : (
        <Card>
          <CenteredColumn>
            {values.isFajr ? (
              <TimeText variant="displayLarge" time={toLocalTime(ringMs, window.timeZone)} />
            ) : (
              <TimeField value={form.timeDraft} onChange={form.changeTime} />
            )}
            {showsCountdown && (values.isFajr || form.timeError === undefined) && (
              <AppText color="onSurfaceVariant" isCentered>
                {t("alarms.rings", { duration: formatDuration(ringMs - window.nowMs) })}
              </AppText>
            )}
          </CenteredColumn>
        </Card>
      )}
      <Column $gap="xs">
        <SectionTitle>
          {joinDetails([t("time.repeat"), formatRepeatDays(values.days)])}
        </SectionTitle>
        <WeekdayPicker value={values.days} onChange={(days) => changeValues({ days })} />
      </Column>
      <Section>
        <ToggleRow
          icon="weather-sunset-up"
          title={t("alarmForm.fajr")}
          description={t("alarmForm.fajrDescription")}
          value={values.isFajr}
          onChange={handleFajrChange}
        />
        {values.isFajr && (
          <ToggleRow
            icon="silverware-fork-knife"
            title={t("alarmForm.suhoorOffset")}
            description={
              suhoorLeadMs > 0
                ? t("alarmForm.beforeFajr", { duration: formatDuration(suhoorLeadMs) })
                : t("alarmForm.noSuhoorOffset")
            }
            value={values.appliesSuhoorOffset}
            onChange={(appliesSuhoorOffset) => changeValues({ appliesSuhoorOffset })}
          />
        )}
      </Section>
    </>
  );
}
