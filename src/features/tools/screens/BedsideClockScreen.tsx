import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppThemeProvider } from "../../../components/AppThemeProvider";
import { IconAction } from "../../../components/IconAction";
import { Row } from "../../../components/layout";
import { SafeAreaFrame } from "../../../components/SafeAreaFrame";
import { IsCoveredContext } from "../../../hooks/useIsScreenVisible";
import { spacing } from "../../../theme/tokens";
import { BedsideDisplayMode } from "../components/bedside/BedsideDisplayMode";
import { BedsideFace } from "../components/bedside/BedsideFace";
import { BrightnessSlider } from "../components/bedside/BrightnessSlider";
import { useBedsideControls } from "../hooks/useBedsideControls";

const BlackBackground = styled.View`
  position: absolute;
  inset: 0;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const FaceArea = styled.Pressable`
  flex: 1;
  justify-content: center;
`;

const ControlBar = styled(Row)`
  position: absolute;
  width: 100%;
  justify-content: space-between;
  gap: ${spacing.xl}px;
  padding-top: ${spacing.sm}px;
  padding-inline: ${spacing.xs}px ${spacing.xl}px;
`;

export function BedsideClockScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCoveredByRing = useContext(IsCoveredContext);
  const { areControlsVisible, brightness, previewBrightness, saveBrightness, toggleControls } =
    useBedsideControls();

  return (
    <AppThemeProvider scheme="dark">
      {!isCoveredByRing && <BedsideDisplayMode />}
      <SafeAreaFrame background={<BlackBackground />}>
        <FaceArea
          role="button"
          aria-expanded={areControlsVisible}
          style={{ opacity: brightness }}
          onPress={toggleControls}
        >
          <BedsideFace />
        </FaceArea>
        {areControlsVisible && (
          <ControlBar>
            <IconAction
              icon="close"
              label={t("common.close")}
              onPress={() => navigation.goBack()}
            />
            <BrightnessSlider
              value={brightness}
              onChange={previewBrightness}
              onRelease={saveBrightness}
            />
          </ControlBar>
        )}
      </SafeAreaFrame>
    </AppThemeProvider>
  );
}
