import { type Frame, FRAME_DURATION_MS, getHighBandShareDb, type SoundDetector } from "./frames";
import { getMeanDb, getMedianDb, getQuantileDb } from "./levels";

/** Long enough to average over single splashes, and shorter than the pause between breaths. */
const BLOCK_DURATION_MS = 100;
const BLOCK_FRAME_COUNT = BLOCK_DURATION_MS / FRAME_DURATION_MS;

/** Water flows evenly, whereas breathing swells and fades by 20 dB or more. */
const MAX_LEVEL_SPREAD_DB = 14;

/** Drops and bubbles change the level from frame to frame. Plain hiss changes by under 1 dB. */
const MIN_SPLASH_ROUGHNESS_DB = 2;

/** Roughness sets splashing apart, so it only has to be audible and brighter than a snore. */
const SPLASH_CRITERIA = { durationMs: 2_000, minRiseDb: 6, minHighBandShareDb: -20 };

/** An aerated tap only hisses, so it has to outlast an exhalation and exceed any drift of a fan. */
const HISS_CRITERIA = { durationMs: 3_000, minRiseDb: 15, minHighBandShareDb: -10 };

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

function getLatestBlocks(blocks: Block[], durationMs: number): Block[] {
  return blocks.slice(-durationMs / BLOCK_DURATION_MS);
}

function isSplashing(recentBlocks: Block[]): boolean {
  const blocks = getLatestBlocks(recentBlocks, SPLASH_CRITERIA.durationMs);
  return getMedianDb(blocks.map((block) => block.roughnessDb)) >= MIN_SPLASH_ROUGHNESS_DB;
}

function isRunningWater(recentBlocks: Block[], noiseFloorDb: number): boolean {
  const criteria = isSplashing(recentBlocks) ? SPLASH_CRITERIA : HISS_CRITERIA;
  const blocks = getLatestBlocks(recentBlocks, criteria.durationMs);
  if (blocks.length * BLOCK_DURATION_MS < criteria.durationMs) return false;

  // Deciles, unlike the extremes, tolerate a sputter or a clink.
  const levelsDb = blocks.map((block) => block.highBandDb);
  const lowerDecileDb = getQuantileDb(levelsDb, 0.1);
  const upperDecileDb = getQuantileDb(levelsDb, 0.9);
  return (
    lowerDecileDb - noiseFloorDb >= criteria.minRiseDb &&
    upperDecileDb - lowerDecileDb <= MAX_LEVEL_SPREAD_DB &&
    getMedianDb(blocks.map((block) => block.highBandShareDb)) >= criteria.minHighBandShareDb
  );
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

    const block = summarizeFrames(pendingFrames);
    pendingFrames = [];
    recentBlocks = getLatestBlocks([...recentBlocks, block], HISS_CRITERIA.durationMs);
    if (!isRunningWater(recentBlocks, noiseFloorDb)) return false;

    recentBlocks = [];
    return true;
  }

  return { pushFrame };
}
