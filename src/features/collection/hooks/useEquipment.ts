import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { equipmentAtom } from "../../../atoms/progress";
import { getUsableEquipment } from "../../../core/progress/rewardAccess";
import type { Equipment } from "../../../models/Progress";
import { getItemName } from "../services/rewardTexts";
import { useRewardAccess } from "./useRewardAccess";

/** Returns the equipped rewards that can be used now. */
export function useEquipment(): Equipment {
  return getUsableEquipment(useAtomValue(equipmentAtom), useRewardAccess());
}

/** Returns the localized text of the equipped title. */
export function useEquippedTitle(): string | null {
  const { t } = useTranslation();
  const { title } = useEquipment();
  return title && getItemName(t, title);
}
