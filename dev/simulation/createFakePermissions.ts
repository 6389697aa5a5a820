import type {
  DeviceRestrictions,
  PermissionName,
  Permissions,
  PermissionStatus,
  SystemSettingsTarget,
} from "../../src/core/platform/Permissions";

export interface FakePermissions extends Permissions {
  /** A request grants an `undetermined` permission, and leaves any other as it is. */
  statuses: Record<PermissionName, PermissionStatus>;
  restrictions: DeviceRestrictions;
}

export function createFakePermissions(
  onOpenSettings: (target: SystemSettingsTarget) => void,
): FakePermissions {
  const permissions: FakePermissions = {
    statuses: {
      notifications: "granted",
      exactAlarms: "granted",
      fullScreen: "granted",
      microphone: "granted",
    },
    restrictions: {
      manufacturer: "Google",
      isBatteryRestricted: false,
      isAlarmBlockedByDoNotDisturb: false,
      mediaVolume: null,
    },
    getStatus: async (name) => permissions.statuses[name],
    async request(name) {
      if (permissions.statuses[name] === "undetermined") permissions.statuses[name] = "granted";
      return permissions.statuses[name];
    },
    getRestrictions: async () => ({ ...permissions.restrictions }),
    openSettings: async (target) => onOpenSettings(target),
  };
  return permissions;
}
