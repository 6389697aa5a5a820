import { CALLERS } from "@wakeline/common/callers/callers";

import type { AppDependencies } from "../../../../core/platform/AppDependencies";
import { checkCapability } from "../checkCapability";
import type { CallOptions } from "./Call";
import { runPlayback } from "./runPlayback";

interface PhoneVoice {
  /** Never rejects, and waits for the speech engine only once for each locale. */
  hasOfflineVoice: (locale: string) => Promise<boolean>;
  /** Resolves false, without sound, if the phone has no offline voice for `locale`. */
  speakText(text: string, locale: string, signal: AbortSignal): Promise<boolean>;
}

/** The phone's speech synthesizer, with the caller's pitch and rate. */
export function createPhoneVoice(dependencies: AppDependencies, options: CallOptions): PhoneVoice {
  const { speechSynthesizer } = dependencies;
  const { pitch, rate } = CALLERS[options.test.callerId];
  const availabilityByLocale: Partial<Record<string, Promise<boolean>>> = {};

  function queryVoice(locale: string): Promise<boolean> {
    return checkCapability(dependencies, "hasOfflineVoice", () =>
      speechSynthesizer.hasOfflineVoice(locale),
    );
  }

  async function refreshAvailability(locale: string): Promise<void> {
    availabilityByLocale[locale] = Promise.resolve(await queryVoice(locale));
  }

  async function loadAvailability(locale: string): Promise<boolean> {
    const isAvailable = await queryVoice(locale);
    // An engine that starts too slowly reports no voice, so later texts use a second query.
    if (!isAvailable) void refreshAvailability(locale);
    return isAvailable;
  }

  function hasOfflineVoice(locale: string): Promise<boolean> {
    return (availabilityByLocale[locale] ??= loadAvailability(locale));
  }

  // The first lookup starts the speech engine, which can take seconds.
  void hasOfflineVoice(options.test.locale);

  return {
    hasOfflineVoice,
    async speakText(text, locale, signal) {
      if (!(await hasOfflineVoice(locale))) return false;
      await runPlayback(
        (playback) => speechSynthesizer.speak(text, { ...playback, locale, pitch, rate }),
        { ...options, signal },
      );
      return true;
    },
  };
}
