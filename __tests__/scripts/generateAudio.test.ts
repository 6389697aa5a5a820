import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { CALLER_IDS } from "@wakeline/common/callers/callerIds";
import { CUES } from "@wakeline/common/callers/cues";
import { getRecordingName } from "@wakeline/common/callers/getRecordingName";
import { RECORDED_LINES } from "@wakeline/common/callers/recordedLines";

import { TONE_IDS } from "../../scripts/audio/tones";
import { getToneSoundName, QUIET_TONE_IDS } from "../../src/models/tones";

const SOUNDS_DIRECTORY = join(__dirname, "../../assets/sounds");
const ALARM_KIT_DIRECTORY = join(__dirname, "../../assets/ios-alarm-sounds");

const CAF_SAMPLE_RATE_OFFSET = 20;
const CAF_DATA_HEADER_BYTE_COUNT = 16;
const IMA4_PACKET_BYTE_COUNT = 34;
const IMA4_PACKET_SAMPLE_COUNT = 64;

/** An IMA4 packet starts with a predictor, which is one sample at reduced precision. */
function readCafFile(fileName: string) {
  const bytes = readFileSync(join(ALARM_KIT_DIRECTORY, fileName));
  const packetBytes = bytes.subarray(bytes.indexOf("data") + CAF_DATA_HEADER_BYTE_COUNT);
  const packetCount = packetBytes.length / IMA4_PACKET_BYTE_COUNT;
  const sampleRateHz = bytes.readDoubleBE(CAF_SAMPLE_RATE_OFFSET);
  return {
    durationSeconds: (packetCount * IMA4_PACKET_SAMPLE_COUNT) / sampleRateHz,
    predictors: Int16Array.from({ length: packetCount }, (_, index) =>
      packetBytes.readInt16BE(index * IMA4_PACKET_BYTE_COUNT),
    ),
  };
}

function measurePeak(samples: Int16Array) {
  return Math.max(...samples.map(Math.abs));
}

describe("bundled sounds", () => {
  it("are exactly one file for each line and each tone", () => {
    const recordingNames = CALLER_IDS.flatMap((callerId) =>
      CUES.flatMap((cue) =>
        RECORDED_LINES[callerId][cue].map((_, lineIndex) =>
          getRecordingName(callerId, cue, lineIndex),
        ),
      ),
    );
    const soundNames = [...recordingNames, ...TONE_IDS.map(getToneSoundName)];

    expect(readdirSync(SOUNDS_DIRECTORY).sort()).toEqual(
      soundNames.map((name) => `${name}.mp3`).sort(),
    );
  });

  it("have valid Android resource names", () => {
    const fileNames = readdirSync(SOUNDS_DIRECTORY);

    expect(fileNames.filter((name) => !/^[a-z][a-z0-9_]*\.mp3$/.test(name))).toEqual([]);
  });
});

describe("AlarmKit sounds", () => {
  it("are exactly the loud tones and four gains of each quiet tone", () => {
    const expectedFileNames = [
      "tone_classic_100.caf",
      "tone_classic_ramp.caf",
      "tone_timer_100.caf",
      ...QUIET_TONE_IDS.flatMap((id) => [10, 25, 50, 100].map((gain) => `tone_${id}_${gain}.caf`)),
    ];

    expect(readdirSync(ALARM_KIT_DIRECTORY).sort()).toEqual(expectedFileNames.sort());
  });

  it.each(readdirSync(ALARM_KIT_DIRECTORY))("keep %s under 30 s", (fileName) => {
    expect(readCafFile(fileName).durationSeconds).toBeLessThan(30);
  });

  it("last 25 s or more, except the reminder sound", () => {
    const shortFileNames = readdirSync(ALARM_KIT_DIRECTORY).filter(
      (fileName) => readCafFile(fileName).durationSeconds < 25,
    );

    expect(shortFileNames).toEqual(["tone_chime_10.caf"]);
  });

  it.each([10, 25, 50])("scale a quiet tone to %i percent", (percentage) => {
    const peak = measurePeak(readCafFile(`tone_harp_${percentage}.caf`).predictors);
    const fullPeak = measurePeak(readCafFile("tone_harp_100.caf").predictors);

    expect(peak / fullPeak).toBeCloseTo(percentage / 100, 1);
  });

  it.each([
    { position: "start", range: [0, 200], expectedGain: 0.3 },
    { position: "end", range: [-200], expectedGain: 1 },
  ])("have gain $expectedGain at the $position of the ramp", ({ range, expectedGain }) => {
    const peak = measurePeak(readCafFile("tone_classic_ramp.caf").predictors.subarray(...range));
    const fullPeak = measurePeak(readCafFile("tone_classic_100.caf").predictors.subarray(...range));

    expect(peak / fullPeak).toBeCloseTo(expectedGain, 1);
  });
});
