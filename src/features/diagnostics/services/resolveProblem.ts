import {
  PERMISSION_NAMES,
  type PermissionName,
  type Permissions,
  type SystemSettingsTarget,
} from "../../../core/platform/Permissions";

function isPermissionName(target: SystemSettingsTarget): target is PermissionName {
  return PERMISSION_NAMES.some((name) => name === target);
}

/** iOS lists a permission in its settings only after the app has asked for it once. */
export async function resolveProblem(
  permissions: Permissions,
  target: SystemSettingsTarget,
): Promise<void> {
  if (isPermissionName(target) && (await permissions.getStatus(target)) === "undetermined") {
    await permissions.request(target);
  } else {
    await permissions.openSettings(target);
  }
}
