import { writeFile } from "node:fs/promises";

import { type AudioSource, normalizeLoudness, SAMPLE_RATE_HZ } from "./ffmpeg";
import { synthesizeTone } from "./synthesizeTone";
import type { Tone } from "./tones";

/** Synthesizes and normalizes one loop. The result reads from a file named after `temporaryStem`. */
export async function renderTone(tone: Tone, temporaryStem: string): Promise<AudioSource> {
  const pcmPath = `${temporaryStem}.pcm`;
  await writeFile(pcmPath, synthesizeTone(tone));

  const inputArguments = ["-f", "f32le", "-ar", `${SAMPLE_RATE_HZ}`, "-i", pcmPath];
  return normalizeLoudness({ inputArguments, filters: [] }, tone.loudnessLufs);
}
