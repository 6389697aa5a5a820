import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import styled from "styled-components/native";

import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { Touchable } from "../../../../components/Touchable";
import { MINUTE_MS } from "../../../../core/time/units";
import { useFormatter } from "../../../../hooks/useFormatter";
import { radius, spacing, touchTarget } from "../../../../theme/tokens";

const PRESET_DURATIONS_MS = [1, 3, 5, 10, 15, 30, 45, 60].map(
  (minuteCount) => minuteCount * MINUTE_MS,
);

const CONTENT_STYLE = { gap: spacing.sm, paddingHorizontal: spacing.lg };

const EdgeToEdge = styled.View`
  margin: 0 -${spacing.lg}px;
`;

const PresetButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  min-height: ${touchTarget.standard}px;
  padding-inline: ${spacing.lg}px ${spacing.xl}px;
  border-radius: ${radius.xl}px;
  background-color: ${({ theme }) => theme.colors.secondaryContainer};
`;

/** Common durations, each of which starts a timer with one tap. */
export function TimerPresets({ onStart }: { onStart: (durationMs: number) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();

  return (
    <EdgeToEdge>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      >
        {PRESET_DURATIONS_MS.map((durationMs) => (
          <PresetButton
            key={durationMs}
            aria-label={`${t("tools.start")}: ${formatDuration(durationMs)}`}
            onPress={() => onStart(durationMs)}
          >
            <AppIcon name="play" size={18} color="primary" />
            <AppText variant="labelLarge" color="onSecondaryContainer">
              {formatDuration(durationMs)}
            </AppText>
          </PresetButton>
        ))}
      </ScrollView>
    </EdgeToEdge>
  );
}
