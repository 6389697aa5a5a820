import type { WakeOptions } from "../../models/Alarm";
import type { Settings } from "../../models/Settings";
import { getToneSoundName, type ToneId } from "../../models/tones";
import type { SoundStage } from "../platform/Notifier";

const RAMP_START_VOLUME = 0.3;
const RAMP_DURATION_MS = 30_000;
const QUIET_STAGE_DURATION_MS = 100_000;

type AlertSettings = Pick<Settings, "strongAlerts">;

export function createLoudStage(toneId: ToneId, { strongAlerts }: AlertSettings): SoundStage {
  return {
    startMs: 0,
    soundName: getToneSoundName(toneId),
    startVolume: 1,
    endVolume: 1,
    rampMs: 0,
    loudness: "loud",
    vibration: strongAlerts ? "strong" : "normal",
  };
}

export function createWakeStages(
  options: Pick<WakeOptions, "quiet" | "quietTones" | "ramp">,
  settings: AlertSettings,
): SoundStage[] {
  const loudStage = createLoudStage("classic", settings);
  if (!options.quiet) {
    return [
      options.ramp
        ? { ...loudStage, startVolume: RAMP_START_VOLUME, rampMs: RAMP_DURATION_MS }
        : loudStage,
    ];
  }

  const quietStages = options.quietTones.map(({ toneId, volume }, index): SoundStage => ({
    ...loudStage,
    startMs: index * QUIET_STAGE_DURATION_MS,
    soundName: getToneSoundName(toneId),
    startVolume: volume,
    endVolume: volume,
    loudness: "quiet",
  }));
  const escalationMs = quietStages.length * QUIET_STAGE_DURATION_MS;
  return [...quietStages, { ...loudStage, startMs: escalationMs, loudness: "maximum" }];
}

export function getCurrentStage(stages: SoundStage[], ringingMs: number): SoundStage {
  const stage = stages.filter(({ startMs }) => startMs <= ringingMs).at(-1);
  if (stage === undefined)
    throw new RangeError(`No member of stages starts by ringingMs ${ringingMs}`);
  return stage;
}

export function getStageVolume(stage: SoundStage, ringingMs: number): number {
  const stageElapsedMs = ringingMs - stage.startMs;
  if (stageElapsedMs >= stage.rampMs) return stage.endVolume;
  return (
    stage.startVolume + ((stage.endVolume - stage.startVolume) * stageElapsedMs) / stage.rampMs
  );
}
