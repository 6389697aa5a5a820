const LETTERS_PER_SYLLABLE = 4;
const SYLLABLE_SECONDS = 0.16;
const BASE_PITCH_HZ = 170;
const PITCH_STEP_HZ = 12;
const HARMONIC_AMPLITUDES = [7_000, 5_000, 3_000];

/** Returns one hummed note per few letters of `text`: audible and speech-like, but not words. */
export function synthesizeHum(text: string, sampleRateHz: number): Int16Array {
  const syllableCount = Math.ceil(text.length / LETTERS_PER_SYLLABLE);
  const syllableSampleCount = Math.round(SYLLABLE_SECONDS * sampleRateHz);

  return new Int16Array(syllableCount * syllableSampleCount).map((_, index) => {
    const syllableIndex = Math.floor(index / syllableSampleCount);
    const offset = index % syllableSampleCount;
    const pitchIndex = text.charCodeAt(syllableIndex * LETTERS_PER_SYLLABLE) % 7;
    const pitchHz = BASE_PITCH_HZ + pitchIndex * PITCH_STEP_HZ;
    const phase = (2 * Math.PI * pitchHz * offset) / sampleRateHz;
    const envelope = Math.sin((Math.PI * offset) / syllableSampleCount);
    return HARMONIC_AMPLITUDES.reduce(
      (sum, amplitude, harmonicIndex) =>
        sum + envelope * amplitude * Math.sin(phase * (harmonicIndex + 1)),
      0,
    );
  });
}
