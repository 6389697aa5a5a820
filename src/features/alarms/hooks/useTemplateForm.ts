import { type TimeForm, useTimeForm } from "../../../hooks/useTimeForm";
import type { AlarmTemplate } from "../../../models/Alarm";

export type TemplateForm<Values extends AlarmTemplate = AlarmTemplate> = TimeForm<Values>;

/** Holds the fields that the alarm editor and the profile editor share. */
export function useTemplateForm<Values extends AlarmTemplate>(
  createValues: () => Values,
): TemplateForm<Values> {
  return useTimeForm(createValues);
}
