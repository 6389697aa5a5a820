import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { alarmListAtom } from "../../../../atoms/alarms";
import { AppButton } from "../../../../components/AppButton";
import { useRunAction } from "../../../../hooks/useRunAction";
import { useRunUndoableAction } from "../../../../hooks/useRunUndoableAction";
import type { SceneId } from "../../../../models/artIds";
import type { EquippableReward, Reward } from "../../../../models/Reward";
import type { touchTarget } from "../../../../theme/tokens";
import { useEquipment } from "../../hooks/useEquipment";
import { changeEquipment, setAlarmScenes } from "../../services/equipActions";

interface ButtonProps {
  size?: keyof typeof touchTarget;
  onPress?: () => void;
}

function EquipmentButton({
  reward,
  size,
  onPress,
}: ButtonProps & { reward: EquippableReward }): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const isEquipped = useEquipment()[reward.type] === reward.id;

  function toggleEquipped(): void {
    onPress?.();
    void runAction((services) =>
      changeEquipment(services, { [reward.type]: isEquipped ? null : reward.id }),
    );
  }

  return (
    <AppButton
      variant="tonal"
      size={size}
      label={t(isEquipped ? "rewards.unequip" : "rewards.equip")}
      onPress={toggleEquipped}
    />
  );
}

function SceneButton({ sceneId, size, onPress }: ButtonProps & { sceneId: SceneId }): ReactNode {
  const { t } = useTranslation();
  const runUndoableAction = useRunUndoableAction();
  const otherAlarms = useAtomValue(alarmListAtom).filter(
    ({ backgroundId }) => backgroundId !== sceneId,
  );

  function applyScene(): void {
    onPress?.();
    void runUndoableAction({
      apply: (services) =>
        setAlarmScenes(
          services,
          otherAlarms.map(({ id }) => ({ id, backgroundId: sceneId })),
        ),
      undo: (services) => setAlarmScenes(services, otherAlarms),
      confirmationText: t("rewards.equipped"),
    });
  }

  if (otherAlarms.length === 0) return null;
  return (
    <AppButton variant="tonal" size={size} label={t("rewards.useScene")} onPress={applyScene} />
  );
}

/** The action of a usable reward. A piece has none, because it is always in the cabinet. */
export function EquipButton({
  reward,
  ...buttonProps
}: ButtonProps & { reward: Reward }): ReactNode {
  if (reward.type === "piece") return null;
  if (reward.type === "scene") return <SceneButton sceneId={reward.id} {...buttonProps} />;
  return <EquipmentButton reward={reward} {...buttonProps} />;
}
