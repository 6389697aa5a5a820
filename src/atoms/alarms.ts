import { defineCollection } from "../core/storage/documents";
import { alarmSchema } from "../models/Alarm";
import { createStoredAtom } from "./storedAtom";

export const alarmListAtom = createStoredAtom(defineCollection("alarms", alarmSchema));
