import { z } from "zod";

import NativeWakelinePermissions from "../native/NativeWakelinePermissions";
import type { Permissions } from "../Permissions";

const statusSchema = z.enum(["granted", "denied", "undetermined", "notApplicable"]);

const restrictionsSchema = z.object({
  manufacturer: z.string(),
  isBatteryRestricted: z.boolean().nullable().default(null),
  isAlarmBlockedByDoNotDisturb: z.boolean().nullable().default(null),
  mediaVolume: z.number().nullable().default(null),
});

export function createPermissions(): Permissions {
  return {
    async getStatus(name) {
      return statusSchema.parse(await NativeWakelinePermissions.getStatus(name));
    },
    async request(name) {
      return statusSchema.parse(await NativeWakelinePermissions.requestPermission(name));
    },
    async getRestrictions() {
      const json = await NativeWakelinePermissions.getRestrictions();
      return restrictionsSchema.parse(JSON.parse(json));
    },
    openSettings: (target) => NativeWakelinePermissions.openSettings(target),
  };
}
