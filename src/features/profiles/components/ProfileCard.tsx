import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { alarmListAtom } from "../../../atoms/alarms";
import { activeProfileAtom } from "../../../atoms/profiles";
import { AppButton } from "../../../components/AppButton";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Row, SplitRow } from "../../../components/layout";
import { ListRow } from "../../../components/ListRow";
import { Section } from "../../../components/Section";
import { joinDetails } from "../../../core/i18n/joinDetails";
import { useFormatter } from "../../../hooks/useFormatter";
import type { Profile } from "../../../models/Profile";
import { spacing } from "../../../theme/tokens";
import { describeWakeOptions, getProfileName } from "../../alarms";
import { CallerAvatar } from "../../callers";

const StatusRow = styled(SplitRow)`
  min-height: 56px;
  padding: 0 ${spacing.lg}px ${spacing.sm}px;
`;

export function ProfileCard({
  profile,
  onActivate,
}: {
  profile: Profile;
  onActivate: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const navigation = useNavigation();
  const isActive = useAtomValue(activeProfileAtom).id === profile.id;
  const alarmCount = useAtomValue(alarmListAtom).filter(
    ({ profileId }) => profileId === profile.id,
  ).length;
  const { template } = profile;
  const name = getProfileName(t, profile);

  return (
    <Section>
      <ListRow
        leading={<CallerAvatar callerId={template.callerId} isFajr={template.isFajr} size={56} />}
        title={name}
        description={joinDetails([
          template.isFajr ? t("alarms.fajrLabel") : formatTime(template.time),
          describeWakeOptions(t, template),
        ])}
        onPress={() => navigation.navigate("ProfileEditor", { profileId: profile.id })}
      />
      <StatusRow>
        <AppText color="onSurfaceVariant">
          {t("profiles.alarmCount", { value: alarmCount })}
        </AppText>

        {isActive ? (
          <Row $gap="sm">
            <AppIcon name="check-circle" color="primary" />
            <AppText variant="labelLarge" color="primary">
              {t("profiles.active")}
            </AppText>
          </Row>
        ) : (
          <AppButton
            variant="tonal"
            label={t("profiles.activate")}
            accessibilityLabel={`${t("profiles.activate")}: ${name}`}
            onPress={onActivate}
          />
        )}
      </StatusRow>
    </Section>
  );
}
