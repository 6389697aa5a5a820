import { type TurboModule, TurboModuleRegistry } from "react-native";

/** The string parameters and results are the unions in `Permissions.ts`. */
export interface Spec extends TurboModule {
  getStatus(permissionName: string): Promise<string>;
  requestPermission(permissionName: string): Promise<string>;
  /** Resolves with a serialized `DeviceRestrictions`. */
  getRestrictions(): Promise<string>;
  openSettings(target: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("WakelinePermissions");
