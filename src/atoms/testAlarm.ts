import { defineDocument } from "../core/storage/documents";
import { epochMsSchema } from "../models/primitives";
import { createStoredAtom } from "./storedAtom";

export const testAlarmDueAtAtom = createStoredAtom(
  defineDocument("testAlarm", epochMsSchema.nullable(), null),
);
