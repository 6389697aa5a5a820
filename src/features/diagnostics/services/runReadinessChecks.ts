import { withTimeout } from "../../../core/async/withTimeout";
import type { AppDependencies } from "../../../core/platform/AppDependencies";
import type { PermissionName, SystemSettingsTarget } from "../../../core/platform/Permissions";

const CHECK_TIMEOUT_MS = 3_000;
const MIN_MEDIA_VOLUME = 0.3;

export interface ReadinessCheck {
  name: SystemSettingsTarget;
  hasPassed: boolean;
  /** Whether a failure can cost the sleeper the alarm, and not only a part of the call. */
  isCritical: boolean;
}

type CheckDependencies = Pick<
  AppDependencies,
  "logError" | "permissions" | "speechRecognizer" | "speechSynthesizer"
>;

/** Resolves with whether the check passed, or with null where it does not apply. */
type Evaluate = (dependencies: CheckDependencies, locale: string) => Promise<boolean | null>;

function createPermissionCheck(name: PermissionName): Evaluate {
  return async ({ permissions }) => {
    const status = await permissions.getStatus(name);
    return status === "notApplicable" ? null : status === "granted";
  };
}

function createRestrictionCheck(
  name: "isBatteryRestricted" | "isAlarmBlockedByDoNotDisturb",
): Evaluate {
  return async ({ permissions }) => {
    const isRestricted = (await permissions.getRestrictions())[name];
    return isRestricted === null ? null : !isRestricted;
  };
}

async function checkMediaVolume({ permissions }: CheckDependencies): Promise<boolean | null> {
  const { mediaVolume } = await permissions.getRestrictions();
  return mediaVolume === null ? null : mediaVolume >= MIN_MEDIA_VOLUME;
}

/** Ordered from the most to the least serious. */
const CHECKS: (Omit<ReadinessCheck, "hasPassed"> & { evaluate: Evaluate })[] = [
  { name: "exactAlarms", isCritical: true, evaluate: createPermissionCheck("exactAlarms") },
  { name: "notifications", isCritical: true, evaluate: createPermissionCheck("notifications") },
  {
    name: "doNotDisturb",
    isCritical: true,
    evaluate: createRestrictionCheck("isAlarmBlockedByDoNotDisturb"),
  },
  { name: "fullScreen", isCritical: true, evaluate: createPermissionCheck("fullScreen") },
  { name: "battery", isCritical: true, evaluate: createRestrictionCheck("isBatteryRestricted") },
  { name: "volume", isCritical: false, evaluate: checkMediaVolume },
  { name: "microphone", isCritical: false, evaluate: createPermissionCheck("microphone") },
  {
    name: "speechRecognition",
    isCritical: false,
    evaluate: ({ speechRecognizer }, locale) => speechRecognizer.isAvailable(locale),
  },
  {
    name: "speechSynthesis",
    isCritical: false,
    evaluate: ({ speechSynthesizer }, locale) => speechSynthesizer.hasOfflineVoice(locale),
  },
];

/** Runs the checks that apply to this phone. One that cannot be evaluated counts as failed. */
export async function runReadinessChecks(
  dependencies: CheckDependencies,
  locale: string,
): Promise<ReadinessCheck[]> {
  const results = await Promise.all(
    CHECKS.map(async ({ evaluate, ...check }) => {
      try {
        const hasPassed = await withTimeout(
          evaluate(dependencies, locale),
          CHECK_TIMEOUT_MS,
          check.name,
        );
        return hasPassed === null ? [] : [{ ...check, hasPassed }];
      } catch (error) {
        dependencies.logError(`Readiness check "${check.name}" failed`, error);
        return [{ ...check, hasPassed: false }];
      }
    }),
  );
  return results.flat();
}
