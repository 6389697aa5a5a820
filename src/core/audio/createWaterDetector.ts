import { type Frame, FRAME_DURATION_MS, getHighBandShareDb, type SoundDetector } from "./frames";
import { getMeanDb, getMedianDb, getQuantileDb } from "./levels";

/** Long enough to average over single splashes, and shorter than the pause between breaths. */
const BLOCK_DURATION_MS = 100;
const BLOCK_FRAME_COUNT = BLOCK_DURATION_MS / FRAME_DURATION_MS;

/** A fan or rain that was present during calibration drifts by less than this. */
const MIN_RISE_OVER_FLOOR_DB = 8;

/** Water flows evenly, whereas breathing swells and fades by 20 dB or more. */
const MAX_LEVEL_SPREAD_DB = 14;

/** Snoring, wind and traffic have less than 1% of their energy in the high band. */
const MIN_HIGH_BAND_SHARE_DB = -20;

/** Drops and bubbles change the level from frame to frame. Plain hiss changes by under 1 dB. */
const MIN_SPLASH_ROUGHNESS_DB = 2;
const MIN_SPLASH_DURATION_MS = 2_000;

/** An aerated tap hisses like an exhalation, so it has to outlast one. */
const MIN_HISS_DURATION_MS = 3_000;

interface Block {
  highBandDb: number;
  highBandShareDb: number;
  /** The median change in high-band level between adjacent frames. */
  roughnessDb: number;
}

function summarizeFrames(frames: Frame[]): Block {
  const levelsDb = frames.map((frame) => frame.highBandDb);
  const changesDb = levelsDb
    .slice(1)
    .map((levelDb, previousIndex) => Math.abs(levelDb - (levelsDb[previousIndex] ?? levelDb)));
  return {
    highBandDb: getMeanDb(levelsDb),
    highBandShareDb: getHighBandShareDb(frames),
    roughnessDb: getMedianDb(changesDb),
  };
}

function isSteadyFlow(blocks: Block[], noiseFloorDb: number): boolean {
  // Deciles, unlike the extremes, tolerate a sputter or a clink.
  const levelsDb = blocks.map((block) => block.highBandDb);
  const lowerDecileDb = getQuantileDb(levelsDb, 0.1);
  const upperDecileDb = getQuantileDb(levelsDb, 0.9);
  return (
    lowerDecileDb - noiseFloorDb >= MIN_RISE_OVER_FLOOR_DB &&
    upperDecileDb - lowerDecileDb <= MAX_LEVEL_SPREAD_DB &&
    getMedianDb(blocks.map((block) => block.highBandShareDb)) >= MIN_HIGH_BAND_SHARE_DB
  );
}

function getRequiredDurationMs(blocks: Block[]): number {
  const latestBlocks = blocks.slice(-MIN_SPLASH_DURATION_MS / BLOCK_DURATION_MS);
  const roughnessDb = getMedianDb(latestBlocks.map((block) => block.roughnessDb));
  return roughnessDb >= MIN_SPLASH_ROUGHNESS_DB ? MIN_SPLASH_DURATION_MS : MIN_HISS_DURATION_MS;
}

/** The median block ignores a single cough or click during calibration. */
function measureNoiseFloorDb(frames: Frame[]): number {
  const levelsDb: number[] = [];
  for (let index = 0; index < frames.length; index += BLOCK_FRAME_COUNT) {
    levelsDb.push(summarizeFrames(frames.slice(index, index + BLOCK_FRAME_COUNT)).highBandDb);
  }
  return getMedianDb(levelsDb);
}

export function createWaterDetector(backgroundFrames: Frame[]): SoundDetector {
  const noiseFloorDb = measureNoiseFloorDb(backgroundFrames);
  let pendingFrames: Frame[] = [];
  let recentBlocks: Block[] = [];

  function pushFrame(frame: Frame): boolean {
    pendingFrames.push(frame);
    if (pendingFrames.length < BLOCK_FRAME_COUNT) return false;

    recentBlocks.push(summarizeFrames(pendingFrames));
    pendingFrames = [];
    if (recentBlocks.length > MIN_HISS_DURATION_MS / BLOCK_DURATION_MS) recentBlocks.shift();

    const requiredBlockCount = getRequiredDurationMs(recentBlocks) / BLOCK_DURATION_MS;
    if (recentBlocks.length < requiredBlockCount) return false;
    if (!isSteadyFlow(recentBlocks.slice(-requiredBlockCount), noiseFloorDb)) return false;

    recentBlocks = [];
    return true;
  }

  return { pushFrame };
}
