import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Scene } from "../../../components/art/Scene";
import { ListRow } from "../../../components/ListRow";
import { findLock } from "../../../core/progress/rewardAccess";
import type { SceneId } from "../../../models/artIds";
import { radius } from "../../../theme/tokens";
import { useRewardAccess } from "../hooks/useRewardAccess";
import { describeLock, getItemName } from "../services/rewardTexts";
import { ArtPlate } from "./ArtPlate";
import { ScenePicker, type SceneSelectionProps } from "./ScenePicker";

/** The editor's background row. It belongs inside a `Section`. */
export function SceneRow({ value, onChange }: SceneSelectionProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const lock = findLock(value, useRewardAccess());
  const name = getItemName(t, value);

  function selectScene(sceneId: SceneId): void {
    setIsOpen(false);
    onChange(sceneId);
  }

  return (
    <>
      <ListRow
        icon="image-outline"
        title={t("collection.background")}
        description={lock ? `${name} · ${describeLock(t, lock)}` : name}
        trailing={
          <ArtPlate $size={48} $radius={radius.md}>
            <Scene sceneId={value} />
          </ArtPlate>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ScenePicker value={value} onChange={selectScene} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
