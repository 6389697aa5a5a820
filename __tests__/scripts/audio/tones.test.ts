import { TONE_IDS, TONES } from "../../../scripts/audio/tones";

describe("TONES", () => {
  it.each(TONE_IDS)("ends the last note of %s before the loop point", (toneId) => {
    const { steps, stepMs, timbre, durationMs } = TONES[toneId];

    expect((steps.length - 1) * stepMs + timbre.noteDurationMs).toBeLessThan(durationMs);
  });
});
