import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../../components/AppText";
import { Touchable } from "../../../../components/Touchable";
import { parseLocalDate } from "../../../../core/time/localDate";
import { useFormatter } from "../../../../hooks/useFormatter";
import { radius, touchTarget } from "../../../../theme/tokens";
import { usePrayerLog } from "../../hooks/usePrayerLog";
import { describeDoneCount } from "../../services/prayerTexts";
import { SegmentRing } from "./SegmentRing";

const MAX_FONT_SCALE = 1.3;

interface TrackerCellProps {
  date: string;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

const Target = styled(Touchable)`
  align-items: center;
  justify-content: center;
  height: ${touchTarget.standard}px;
`;

const Cell = styled.View<{ $isSelected: boolean }>`
  min-height: 65px;
  border-radius: ${radius.md}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primaryContainer : theme.colors.card)};
`;

export const TrackerCell = memo(function TrackerCell({
  date,
  isToday,
  isSelected,
  onSelect,
}: TrackerCellProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, localizeDigits } = useFormatter();
  const { donePrayers } = usePrayerLog(date);
  const countText = describeDoneCount(t, donePrayers);

  return (
    <Cell $isSelected={isSelected}>
      <Target
        aria-label={[isToday && t("time.today"), formatDate(date, "full"), countText]
          .filter(Boolean)
          .join(", ")}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onSelect(date)}
      >
        <SegmentRing donePrayers={donePrayers}>
          <AppText variant="bodySmall" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {localizeDigits(parseLocalDate(date).day)}
          </AppText>
        </SegmentRing>
      </Target>
      {/* An empty day may only be unrecorded, so it shows no zero. */}
      {donePrayers.length > 0 && (
        <AppText
          aria-hidden
          variant="labelSmall"
          color="onSurfaceVariant"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {countText}
        </AppText>
      )}
    </Cell>
  );
});
