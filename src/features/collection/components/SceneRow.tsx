import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Scene } from "../../../components/art/Scene";
import { PickerRow } from "../../../components/PickerRow";
import { joinDetails } from "../../../core/i18n/joinDetails";
import { findLock } from "../../../core/progress/rewardAccess";
import { radius } from "../../../theme/tokens";
import { useRewardAccess } from "../hooks/useRewardAccess";
import { describeLock, getItemName } from "../services/rewardTexts";
import { ArtTile } from "./ArtTile";
import { ScenePicker, type SceneSelectionProps } from "./ScenePicker";

/** The editor's background row. It belongs inside a `Section`. */
export function SceneRow({ value, onChange }: SceneSelectionProps): ReactNode {
  const { t } = useTranslation();
  const lock = findLock(value, useRewardAccess());
  const name = getItemName(t, value);

  return (
    <PickerRow
      icon="image-outline"
      title={t("collection.background")}
      description={joinDetails([name, lock && describeLock(t, lock)])}
      trailing={
        <ArtTile $size={48} $radius={radius.md}>
          <Scene sceneId={value} />
        </ArtTile>
      }
      onChange={onChange}
      renderPicker={(selectScene, closePicker) => (
        <ScenePicker value={value} onChange={selectScene} onClose={closePicker} />
      )}
    />
  );
}
