import { writeFile } from "node:fs/promises";

import { addFilters, type AudioSource, normalizeLoudness, SAMPLE_RATE_HZ } from "./ffmpeg";
import { runCommand } from "./runCommand";
import type { Voice } from "./voices";

const SPEECH_LOUDNESS_LUFS = -14;

const TRIM_START_FILTER = "silenceremove=start_periods=1:start_threshold=-50dB:start_silence=0.1";

// A phone speaker cuts the lows and the MP3 encoder cuts the highs, so both only use up headroom.
const MASTERING_FILTERS = [
  "highpass=frequency=150",
  "lowpass=frequency=7000",
  ...[TRIM_START_FILTER, "areverse", TRIM_START_FILTER, "areverse"],
  "acompressor=threshold=-18dB:ratio=2:attack=10:release=200",
];

// MP3 encoding raises peaks, so the limit is below full scale.
const LIMITER_FILTER = "alimiter=limit=-3dB:attack=2:release=20:level=false";

async function synthesizeSpeech(
  textPath: string,
  voice: Voice,
  outputPath: string,
): Promise<AudioSource> {
  const inputArguments = ["-i", outputPath];

  if (voice.engine === "festival") {
    await runCommand("text2wave", ["-eval", `(voice_${voice.name})`, textPath, "-o", outputPath]);
    // An HTS voice ignores festival's duration parameter.
    return { inputArguments, filters: [`atempo=${1 / voice.durationStretch}`] };
  }

  const features = [`duration_stretch=${voice.durationStretch}`];
  if (voice.pitch) {
    features.push(
      `int_f0_target_mean=${voice.pitch.meanHz}`,
      `int_f0_target_stddev=${voice.pitch.deviationHz}`,
    );
  }
  await runCommand("flite", [
    ...["-voice", voice.name],
    ...features.flatMap((feature) => ["--setf", feature]),
    ...["-f", textPath, "-o", outputPath],
  ]);
  return { inputArguments, filters: [] };
}

async function normalizeAndLimit(speech: AudioSource): Promise<AudioSource> {
  return addFilters(await normalizeLoudness(speech, SPEECH_LOUDNESS_LUFS), [LIMITER_FILTER]);
}

/** Synthesizes and masters `text`. The result reads from files named after `temporaryStem`. */
export async function renderLine(
  text: string,
  voice: Voice,
  temporaryStem: string,
): Promise<AudioSource> {
  const textPath = `${temporaryStem}.txt`;
  // Without the final newline, flite omits a last sentence that has only one word.
  await writeFile(textPath, `${text}\n`);

  const speech = await synthesizeSpeech(textPath, voice, `${temporaryStem}.wav`);
  const masteredSpeech = addFilters(speech, [
    `aresample=${SAMPLE_RATE_HZ}:out_sample_fmt=fltp`,
    `asetrate=${Math.round(SAMPLE_RATE_HZ * voice.resampleRatio)}`,
    `aresample=${SAMPLE_RATE_HZ}`,
    ...MASTERING_FILTERS,
  ]);
  // The limiter takes up to 3 dB from a voice with high peaks. A second pass restores most of it.
  return normalizeAndLimit(await normalizeAndLimit(masteredSpeech));
}
