import type { CallerId } from "@wakeline/common/callers/callerIds";

interface FliteVoice {
  engine: "flite";
  name: "awb" | "kal16" | "rms" | "slt";
  /** The rms voice ignores this parameter. */
  pitch?: { meanHz: number; deviationHz: number };
}

interface FestivalVoice {
  engine: "festival";
  name: "cmu_us_slt_arctic_hts";
}

export type Voice = (FliteVoice | FestivalVoice) & {
  /** A value above 1 slows the speech without changing its pitch. */
  durationStretch: number;
  /** Scales speed, pitch and formants together, so that one voice yields several speakers. */
  resampleRatio: number;
};

export const VOICES: Record<CallerId, Voice> = {
  skeptic: {
    engine: "flite",
    name: "kal16",
    pitch: { meanHz: 92, deviationHz: 7 },
    durationStretch: 1.2,
    resampleRatio: 1,
  },
  coach: {
    engine: "flite",
    name: "slt",
    pitch: { meanHz: 195, deviationHz: 26 },
    durationStretch: 1.08,
    resampleRatio: 1,
  },
  sergeant: {
    engine: "flite",
    name: "kal16",
    pitch: { meanHz: 140, deviationHz: 16 },
    durationStretch: 1.12,
    resampleRatio: 1,
  },
  commentator: { engine: "flite", name: "rms", durationStretch: 1, resampleRatio: 1.16 },
  butler: {
    engine: "flite",
    name: "awb",
    pitch: { meanHz: 105, deviationHz: 14 },
    durationStretch: 1.15,
    resampleRatio: 1,
  },
  boss: {
    engine: "flite",
    name: "slt",
    pitch: { meanHz: 165, deviationHz: 12 },
    durationStretch: 0.92,
    resampleRatio: 0.91,
  },
  fajrGentle: {
    engine: "festival",
    name: "cmu_us_slt_arctic_hts",
    durationStretch: 1.14,
    resampleRatio: 1,
  },
  fajrCalm: { engine: "flite", name: "rms", durationStretch: 1.15, resampleRatio: 1 },
  fajrFirm: {
    engine: "flite",
    name: "awb",
    pitch: { meanHz: 130, deviationHz: 16 },
    durationStretch: 1.1,
    resampleRatio: 1.03,
  },
  fajrStrict: {
    engine: "flite",
    name: "kal16",
    pitch: { meanHz: 108, deviationHz: 14 },
    durationStretch: 1.2,
    resampleRatio: 1.08,
  },
};
