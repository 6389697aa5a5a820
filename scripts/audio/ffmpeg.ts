import { runCommand } from "./runCommand";

export const SAMPLE_RATE_HZ = 24_000;

const CODEC_ARGUMENTS = {
  mp3: ["-c:a", "libmp3lame", "-b:a", "32k"],
  caf: ["-c:a", "adpcm_ima_qt", "-ar", "22050"],
};

// Without these, ffmpeg writes its version into each file.
const REPRODUCIBILITY_ARGUMENTS = ["-map_metadata", "-1", "-bitexact"];

/** An ffmpeg input and the filter chain to apply to it. */
export interface AudioSource {
  inputArguments: string[];
  filters: string[];
}

/** Resolves with ffmpeg's log. */
async function runFfmpeg(source: AudioSource, outputArguments: string[]): Promise<string> {
  const { stderr } = await runCommand("ffmpeg", [
    ...["-hide_banner", "-nostdin"],
    ...source.inputArguments,
    ...["-af", source.filters.join(",")],
    ...outputArguments,
  ]);
  return stderr;
}

export function addFilters(source: AudioSource, filters: string[]): AudioSource {
  return { ...source, filters: [...source.filters, ...filters] };
}

/** Applies one constant gain, which keeps the envelope of `source` intact. */
export async function normalizeLoudness(
  source: AudioSource,
  targetLufs: number,
): Promise<AudioSource> {
  const log = await runFfmpeg(addFilters(source, ["ebur128"]), ["-f", "null", "-"]);
  const match = /Integrated loudness:\s+I:\s+(-?[\d.]+) LUFS/.exec(log);
  if (!match) throw new Error(`ffmpeg reported no integrated loudness:\n${log}`);

  const gainDb = targetLufs - Number(match[1]);
  return addFilters(source, [`volume=${gainDb.toFixed(1)}dB`]);
}

/** `outputStem` is the output path without its extension. */
export async function encodeAudio(
  source: AudioSource,
  outputStem: string,
  format: keyof typeof CODEC_ARGUMENTS,
): Promise<void> {
  await runFfmpeg(source, [
    ...CODEC_ARGUMENTS[format],
    ...REPRODUCIBILITY_ARGUMENTS,
    `${outputStem}.${format}`,
  ]);
}
