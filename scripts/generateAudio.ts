import { cp, mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { CALLER_IDS, type CallerId } from "@wakeline/common/callers/callerIds";
import { CUES } from "@wakeline/common/callers/cues";
import { getRecordingName } from "@wakeline/common/callers/getRecordingName";
import { RECORDED_LINES } from "@wakeline/common/callers/recordedLines";

import { getToneSoundName, type ToneId } from "../src/models/tones";
import { addFilters, encodeAudio } from "./audio/ffmpeg";
import { listAlarmKitVariants } from "./audio/listAlarmKitVariants";
import { renderLine } from "./audio/renderLine";
import { renderTone } from "./audio/renderTone";
import { TONE_IDS, TONES } from "./audio/tones";
import { verifyToolchain } from "./audio/verifyToolchain";
import { VOICES } from "./audio/voices";

const ASSETS_DIRECTORY = join(__dirname, "../assets");
const SOUNDS_SUBDIRECTORY = "sounds";
const ALARM_KIT_SUBDIRECTORY = "ios-alarm-sounds";

async function generateRecordings(callerId: CallerId, stagingDirectory: string): Promise<void> {
  for (const cue of CUES) {
    for (const [lineIndex, text] of RECORDED_LINES[callerId][cue].entries()) {
      const soundName = getRecordingName(callerId, cue, lineIndex);
      const source = await renderLine(text, VOICES[callerId], join(stagingDirectory, soundName));
      await encodeAudio(source, join(stagingDirectory, SOUNDS_SUBDIRECTORY, soundName), "mp3");
    }
  }
  console.log(`Rendered caller ${callerId}`);
}

async function generateTone(toneId: ToneId, stagingDirectory: string): Promise<void> {
  const soundName = getToneSoundName(toneId);
  const source = await renderTone(TONES[toneId], join(stagingDirectory, soundName));
  await encodeAudio(source, join(stagingDirectory, SOUNDS_SUBDIRECTORY, soundName), "mp3");

  for (const variant of listAlarmKitVariants(toneId)) {
    const outputStem = join(stagingDirectory, ALARM_KIT_SUBDIRECTORY, variant.soundName);
    await encodeAudio(addFilters(source, variant.filters), outputStem, "caf");
  }
  console.log(`Rendered tone ${toneId}`);
}

/** Renders into a staging directory first, so that a failure leaves the assets unchanged. */
async function generateAudio(): Promise<void> {
  await verifyToolchain();

  const subdirectories = [SOUNDS_SUBDIRECTORY, ALARM_KIT_SUBDIRECTORY];
  const stagingDirectory = await mkdtemp(join(tmpdir(), "wakeline-audio-"));
  try {
    for (const subdirectory of subdirectories) await mkdir(join(stagingDirectory, subdirectory));
    for (const toneId of TONE_IDS) await generateTone(toneId, stagingDirectory);
    for (const callerId of CALLER_IDS) await generateRecordings(callerId, stagingDirectory);

    for (const subdirectory of subdirectories) {
      const outputDirectory = join(ASSETS_DIRECTORY, subdirectory);
      await rm(outputDirectory, { recursive: true, force: true });
      await cp(join(stagingDirectory, subdirectory), outputDirectory, { recursive: true });
    }
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}

generateAudio().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
