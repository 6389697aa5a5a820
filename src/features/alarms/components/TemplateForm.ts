import type { TimeForm } from "../../../hooks/useTimeForm";
import type { AlarmTemplate } from "../../../models/Alarm";

/** Holds the fields that the alarm editor and the profile editor share. */
export type TemplateForm = TimeForm<AlarmTemplate>;
