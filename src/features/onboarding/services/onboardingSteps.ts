import type { Services } from "../../../atoms/Services";
import { changeSettings, installationAtom, isOnboardedAtom } from "../../../atoms/settings";
import { type Settings, settingsSchema } from "../../../models/Settings";

export type OnboardingStep = Settings["onboardingStep"];

/** In order. The last one is "done". */
export const ONBOARDING_STEPS = settingsSchema.shape.onboardingStep.options;

/** Starts the trial, unless this installation has had one. */
async function ensureInstallation(services: Services): Promise<void> {
  const { clock, random, store } = services;
  if (store.get(installationAtom) !== null) return;
  await installationAtom.update(services, () => ({
    installId: random.createUuid(),
    trialStartedAt: clock.getNowMs(),
  }));
}

/** The step is stored, so that the reload after a change of layout direction loses no progress. */
export async function goToStep(services: Services, stepIndex: number): Promise<void> {
  const onboardingStep = ONBOARDING_STEPS[stepIndex] ?? "done";
  if (onboardingStep === "done") await ensureInstallation(services);
  await changeSettings(services, { onboardingStep });
}

/** Replaces an installation record that was moved to quarantine after onboarding. */
export async function repairInstallation(services: Services): Promise<undefined> {
  if (services.store.get(isOnboardedAtom)) await ensureInstallation(services);
}

export async function requestStepPermission(
  { notifier, permissions }: Services,
  step: OnboardingStep,
): Promise<void> {
  if (step === "alarmPermission") await notifier.requestPermission();
  if (step === "microphonePermission") await permissions.request("microphone");
}
