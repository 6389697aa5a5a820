import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { profileListAtom } from "../../../atoms/profiles";
import { AppButton } from "../../../components/AppButton";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Card, Fill, Row, SplitRow } from "../../../components/layout";
import { SwipeToDelete } from "../../../components/SwipeToDelete";
import { TimeText } from "../../../components/TimeText";
import { Toggle, TOGGLE_WIDTH } from "../../../components/Toggle";
import { Touchable } from "../../../components/Touchable";
import { joinDetails } from "../../../core/i18n/joinDetails";
import { useFormatter } from "../../../hooks/useFormatter";
import { spacing } from "../../../theme/tokens";
import { CallerAvatar } from "../../callers";
import { useAlarmActions } from "../hooks/useAlarmActions";
import { describeWakeOptions, getProfileName } from "../services/alarmTexts";
import type { AlarmSummary } from "../services/summarizeAlarm";

type AlarmListItemProps = Omit<AlarmSummary, "nextRing"> & { isOn: boolean };

const ToggleSlot = styled.View`
  position: absolute;
  top: ${spacing.lg}px;
  inset-inline-end: ${spacing.lg}px;
`;

const TimeSlot = styled.View`
  padding-inline-end: ${TOGGLE_WIDTH + spacing.sm}px;
`;

const DetailRow = styled(Row)`
  gap: ${spacing.sm}px;
  margin-top: ${spacing.sm}px;
`;

export const AlarmListItem = memo(function AlarmListItem({
  alarm,
  time,
  isOn,
  pendingSkipDate,
}: AlarmListItemProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRepeatDays, formatTime } = useFormatter();
  const navigation = useNavigation();
  const { cancelSkip, deleteAlarm, switchAlarm } = useAlarmActions();
  const profile = useAtomValue(profileListAtom).find(({ id }) => id === alarm.profileId);

  const color = isOn ? "onSurface" : "onSurfaceVariant";
  const kindName = alarm.isFajr ? t("alarms.fajrLabel") : t("alarms.defaultLabel");
  const details = [
    alarm.isFajr && kindName,
    formatRepeatDays(alarm.days),
    profile && getProfileName(t, profile),
  ];
  const toggleLabel = [alarm.label || kindName, time && formatTime(time)]
    .filter(Boolean)
    .join(", ");

  return (
    <SwipeToDelete onDelete={() => deleteAlarm(alarm)}>
      <Card>
        <Touchable
          accessibilityHint={t("alarms.edit")}
          onPress={() => navigation.navigate("AlarmEditor", { alarmId: alarm.id })}
        >
          {time === null ? (
            <AppText variant="displayMedium" color={color}>
              --:--
            </AppText>
          ) : (
            <TimeSlot>
              <TimeText time={time} color={color} />
            </TimeSlot>
          )}
          {alarm.label !== "" && (
            <AppText variant="titleMedium" color={color}>
              {alarm.label}
            </AppText>
          )}
          <AppText color="onSurfaceVariant">{joinDetails(details)}</AppText>
          <DetailRow>
            {alarm.quiet ? (
              <AppIcon name="vibrate" />
            ) : (
              <CallerAvatar callerId={alarm.callerId} isFajr={alarm.isFajr} size={28} />
            )}
            <Fill>
              <AppText color={color}>{describeWakeOptions(t, alarm)}</AppText>
            </Fill>
          </DetailRow>
        </Touchable>
        <ToggleSlot>
          <Toggle
            label={toggleLabel}
            value={isOn}
            onChange={(value) => switchAlarm(alarm, value)}
          />
        </ToggleSlot>
        {pendingSkipDate !== null && (
          <SplitRow>
            <AppText variant="labelLarge" color="tertiary">
              {t("alarms.skipped", { day: formatDate(pendingSkipDate, "weekdayDayMonth") })}
            </AppText>
            <AppButton
              variant="text"
              label={t("alarms.restore")}
              onPress={() => cancelSkip(alarm)}
            />
          </SplitRow>
        )}
      </Card>
    </SwipeToDelete>
  );
});
