import { fillTemplate } from "@wakeline/common/text/fillTemplate";

import type { NumberSystem } from "./numberSystems";

function getForms(list: string, index: number): string[] {
  return list.split(" ")[index]?.split(",") ?? [];
}

function spellCompound(system: NumberSystem, value: number): string[] {
  const remainder = value % (system.isVigesimal ? 20 : 10);
  const tensForms = getForms(system.boundTens ?? system.tens, (value - remainder) / 10 - 1);
  return tensForms.flatMap((tens) =>
    listForms(system, remainder).flatMap((units) =>
      system.compounds.map((template) => fillTemplate(template, { tens, units })),
    ),
  );
}

function listForms(system: NumberSystem, value: number): string[] {
  if (value < 10) return getForms(system.units, value);
  if (value % 10 === 0) return getForms(system.tens, value / 10 - 1);
  if (value < 20 && system.teens) return getForms(system.teens, value - 11);
  return [...spellCompound(system, value), ...(system.extraForms?.[value]?.split(",") ?? [])];
}

/** Returns the forms of `value` in `system`, or none above 100. */
export function spellWithSystem(system: NumberSystem, value: number): string[] {
  if (value > 100 || (value < 10 && system.areUnitsAmbiguous)) return [];
  return listForms(system, value);
}
