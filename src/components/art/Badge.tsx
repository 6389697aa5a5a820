import { memo, type ReactElement } from "react";

import type { BadgeId } from "../../models/artIds";
import { AllTestsBadge } from "./badges/AllTestsBadge";
import { FirstMorningBadge } from "./badges/FirstMorningBadge";
import { HundredMorningsBadge } from "./badges/HundredMorningsBadge";
import { SevenDayStreakBadge } from "./badges/SevenDayStreakBadge";
import { SixCallersBadge } from "./badges/SixCallersBadge";
import { TenPerfectMorningsBadge } from "./badges/TenPerfectMorningsBadge";
import { ThirtyStarsBadge } from "./badges/ThirtyStarsBadge";
import { Artboard } from "./drawing/Artboard";

const DRAWINGS: Record<BadgeId, ReactElement> = {
  firstMorning: <FirstMorningBadge />,
  sevenDayStreak: <SevenDayStreakBadge />,
  thirtyStars: <ThirtyStarsBadge />,
  tenPerfectMornings: <TenPerfectMorningsBadge />,
  allTests: <AllTestsBadge />,
  sixCallers: <SixCallersBadge />,
  hundredMornings: <HundredMorningsBadge />,
};

interface BadgeProps {
  badgeId: BadgeId;
  size: number;
}

export const Badge = memo(function Badge({ badgeId, size }: BadgeProps): ReactElement {
  return <Artboard size={size}>{DRAWINGS[badgeId]}</Artboard>;
});
