export const QUIET_TONE_IDS = ["chime", "harp", "marimba", "droplet", "bowl"] as const;

export type QuietToneId = (typeof QUIET_TONE_IDS)[number];

export type ToneId = QuietToneId | "classic" | "timer";

export function getToneSoundName(toneId: ToneId): string {
  return `tone_${toneId}`;
}
