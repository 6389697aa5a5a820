import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";

import { progressAtom } from "../../../atoms/progress";
import { AppText } from "../../../components/AppText";
import { Column, SplitRow } from "../../../components/layout";
import { getLevel, getXpWithinLevel, MAX_LEVEL, XP_PER_LEVEL } from "../../../core/progress/levels";
import { MeterBar } from "./MeterBar";

/** The level and its XP bar, over a scene. `animatedXp` is a total, so the bar wraps at each level. */
export function LevelMeter({ animatedXp }: { animatedXp?: SharedValue<number> }): ReactNode {
  const { t } = useTranslation();
  const { xp } = useAtomValue(progressAtom);
  const animatedValue = useDerivedValue(() => getXpWithinLevel(animatedXp?.get() ?? xp));
  const level = getLevel(xp);
  const label = t("collection.level", { level });
  const value = getXpWithinLevel(xp);

  return (
    <Column $gap="xs">
      <SplitRow>
        <AppText variant="labelLarge" color="onScene">
          {label}
        </AppText>
        <AppText variant="bodySmall" color="onScene">
          {level === MAX_LEVEL
            ? t("collection.topLevel")
            : t("collection.xpOf", { value, total: XP_PER_LEVEL })}
        </AppText>
      </SplitRow>
      <MeterBar
        label={label}
        value={value}
        max={XP_PER_LEVEL}
        animatedValue={animatedValue}
        isOnScene
      />
    </Column>
  );
}
