import { formatterAtom, i18nAtom } from "../atoms/localization";
import type { Services } from "../atoms/Services";
import { userSettingsAtom } from "../atoms/settings";
import { quarantinedKeysAtom, unreadableKeysAtom } from "../atoms/storageStatus";
import type { SchedulePlan } from "../core/scheduling/createScheduleSync";
import { createPlanContext } from "../core/scheduling/planContext";
import type { ScheduleSource } from "../features/Feature";

export function createSchedulePlan(
  { clock, store }: Pick<Services, "clock" | "store">,
  sources: ScheduleSource[],
): SchedulePlan {
  const context = createPlanContext({
    clock,
    formatter: store.get(formatterAtom),
    settings: store.get(userSettingsAtom),
    t: store.get(i18nAtom).t,
  });
  const incompleteKeys = [...store.get(unreadableKeysAtom), ...store.get(quarantinedKeysAtom)];

  return {
    alarms: sources.flatMap((source) => source.plan(store.get, context)),
    incompleteSourceNames: sources
      .filter(({ inputs }) => inputs.some(({ key }) => incompleteKeys.includes(key)))
      .map(({ name }) => name),
  };
}
