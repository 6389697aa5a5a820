import { alarmListAtom } from "../../../atoms/alarms";
import type { Services } from "../../../atoms/Services";
import type { Alarm } from "../../../models/Alarm";
import type { Equipment } from "../../../models/Progress";
import { changeProgress } from "./progressQueue";

export function changeEquipment(services: Services, changes: Partial<Equipment>): Promise<void> {
  return changeProgress(services, (progress) => ({
    ...progress,
    equipped: { ...progress.equipped, ...changes },
  }));
}

export function setAlarmScenes(
  services: Services,
  choices: Pick<Alarm, "id" | "backgroundId">[],
): Promise<void> {
  const sceneIds = new Map(choices.map(({ id, backgroundId }) => [id, backgroundId]));
  return alarmListAtom.update(services, (alarms) =>
    alarms.map((alarm) => ({
      ...alarm,
      backgroundId: sceneIds.get(alarm.id) ?? alarm.backgroundId,
    })),
  );
}
