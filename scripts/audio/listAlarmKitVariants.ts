import { getToneSoundName, type ToneId } from "../../src/models/tones";
import { SAMPLE_RATE_HZ } from "./ffmpeg";
import { TONES } from "./tones";

const QUIET_GAIN_PERCENTAGES = [10, 25, 50, 100];
const RAMP_START_GAIN = 0.3;

/** iOS plays its default sound in place of a file of 30 s or more. */
const MAX_DURATION_MS = 29_900;

/** Reminder notifications also play this sound, so it holds only one loop. */
const REMINDER_SOUND_NAME = "tone_chime_10";

interface AlarmKitVariant {
  soundName: string;
  filters: string[];
}

/**
 * AlarmKit has no volume API, so each gain and the ramp is a file of its own. A file repeats its
 * tone for the allowed duration, so that an alarm does not depend on iOS looping it.
 */
export function listAlarmKitVariants(toneId: ToneId): AlarmKitVariant[] {
  const baseName = getToneSoundName(toneId);
  const { durationMs } = TONES[toneId];
  const loopCount = Math.floor(MAX_DURATION_MS / durationMs);
  const loopFilter = `aloop=loop=${loopCount - 1}:size=${(durationMs * SAMPLE_RATE_HZ) / 1_000}`;

  function createGainVariant(percentage: number): AlarmKitVariant {
    const soundName = `${baseName}_${percentage}`;
    const gainFilter = `volume=${percentage / 100}`;
    const filters = soundName === REMINDER_SOUND_NAME ? [gainFilter] : [gainFilter, loopFilter];
    return { soundName, filters };
  }

  function createRampVariant(): AlarmKitVariant {
    const rampSeconds = (loopCount * durationMs) / 1_000;
    const rampFilter = `aeval='val(0)*lerp(${RAMP_START_GAIN},1,t/${rampSeconds})':c=same`;
    return { soundName: `${baseName}_ramp`, filters: [loopFilter, rampFilter] };
  }

  if (toneId === "classic") return [createGainVariant(100), createRampVariant()];
  if (toneId === "timer") return [createGainVariant(100)];
  return QUIET_GAIN_PERCENTAGES.map(createGainVariant);
}
