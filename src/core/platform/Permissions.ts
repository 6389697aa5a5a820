/** On iOS, `exactAlarms` is AlarmKit's authorization, and `microphone` includes recognition. */
export const PERMISSION_NAMES = [
  "notifications",
  "exactAlarms",
  "fullScreen",
  "microphone",
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

export type PermissionStatus = "granted" | "denied" | "undetermined" | "notApplicable";

export type SystemSettingsTarget =
  PermissionName | "battery" | "doNotDisturb" | "speechRecognition" | "speechSynthesis" | "volume";

/** A field is null on a platform to which it does not apply. */
export interface DeviceRestrictions {
  manufacturer: string;
  isBatteryRestricted: boolean | null;
  isAlarmBlockedByDoNotDisturb: boolean | null;
  mediaVolume: number | null;
}

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system's prompt, or opens its settings screen where there is no prompt. */
  request(name: PermissionName): Promise<PermissionStatus>;
  getRestrictions(): Promise<DeviceRestrictions>;
  openSettings(target: SystemSettingsTarget): Promise<void>;
}
