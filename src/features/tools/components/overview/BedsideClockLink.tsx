import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { AppThemeProvider } from "../../../../components/AppThemeProvider";
import { Fill, Row } from "../../../../components/layout";
import { Touchable } from "../../../../components/Touchable";
import { toLocalTime } from "../../../../core/time/zonedTime";
import { radius, spacing } from "../../../../theme/tokens";
import { useUpcomingWindow } from "../../hooks/useUpcomingWindow";
import { BedsideDigits } from "../bedside/BedsideDigits";
import { NextAlarmLine } from "../bedside/NextAlarmLine";

const PREVIEW_FONT_SIZE = 68;

const Container = styled(Touchable)`
  align-items: flex-start;
  padding: ${spacing.lg}px;
  border: 1px solid ${({ theme }) => theme.colors.outlineVariant};
  border-radius: ${radius.lg}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const TitleRow = styled(Row)`
  align-self: stretch;
`;

function FacePreview(): ReactNode {
  const window = useUpcomingWindow();
  const time = toLocalTime(window.nowMs, window.timeZone);

  return (
    <>
      <BedsideDigits time={time} fontSize={PREVIEW_FONT_SIZE} />
      <NextAlarmLine window={window} />
    </>
  );
}

export function BedsideClockLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <AppThemeProvider scheme="dark">
      <Container onPress={() => navigation.navigate("BedsideClock")}>
        <TitleRow>
          <Fill>
            <AppText variant="titleMedium">{t("bedsideClock.title")}</AppText>
          </Fill>
          <AppIcon name="fullscreen" />
        </TitleRow>
        <FacePreview />
      </Container>
    </AppThemeProvider>
  );
}
