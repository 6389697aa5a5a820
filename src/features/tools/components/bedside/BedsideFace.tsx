import { useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import styled from "styled-components/native";

import { uses24HourClockAtom } from "../../../../atoms/localization";
import { AppText } from "../../../../components/AppText";
import { CenteredColumn } from "../../../../components/layout";
import { toLocalTime } from "../../../../core/time/zonedTime";
import { useFormatter } from "../../../../hooks/useFormatter";
import { spacing } from "../../../../theme/tokens";
import { useUpcomingWindow } from "../../hooks/useUpcomingWindow";
import { getBurnInOffset, MAX_BURN_IN_OFFSET } from "../../services/getBurnInOffset";
import { BedsideDigits } from "./BedsideDigits";
import { NextAlarmLine } from "./NextAlarmLine";

/** The font size as a fraction of the window. AM or PM leaves less width for the digits. */
const MAX_FONT_SIZE_RATIOS = { height: 0.46, width24Hour: 0.32, width12Hour: 0.27 };

const Face = styled(CenteredColumn)`
  gap: ${spacing.xs}px;
  padding: 0 ${MAX_BURN_IN_OFFSET}px;
`;

export const BedsideFace = memo(function BedsideFace(): ReactNode {
  const { formatDate } = useFormatter();
  const { width, height } = useWindowDimensions();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const window = useUpcomingWindow();

  const widthRatio = MAX_FONT_SIZE_RATIOS[uses24HourClock ? "width24Hour" : "width12Hour"];
  const fontSize = Math.floor(Math.min(width * widthRatio, height * MAX_FONT_SIZE_RATIOS.height));
  const { x, y } = getBurnInOffset(window.nowMs);

  return (
    <Face style={{ transform: [{ translateX: x }, { translateY: y }] }}>
      <BedsideDigits time={toLocalTime(window.nowMs, window.timeZone)} fontSize={fontSize} />
      <AppText variant="bodyLarge" color="onScene" isCentered maxFontSizeMultiplier={1.5}>
        {formatDate(window.today, "full")}
      </AppText>
      <NextAlarmLine window={window} />
    </Face>
  );
});
