import type { CallerId } from "@wakeline/common/callers/callerIds";
import { CALLERS } from "@wakeline/common/callers/callers";
import type { Cue } from "@wakeline/common/callers/cues";
import { getRecordingName } from "@wakeline/common/callers/getRecordingName";

import type { AppDependencies } from "../platform/AppDependencies";
import type { PlaybackOptions } from "../platform/audio";

interface CallerLine {
  callerId: CallerId;
  cue: Cue;
  /** A translated line has the index of the English line that it translates. */
  lineIndex: number;
  text: string;
  locale: string;
}

/** Speaks a translated line with the phone's offline voice, or else plays the English recording. */
export async function speakCallerLine(
  { audioPlayer, speechSynthesizer }: Pick<AppDependencies, "audioPlayer" | "speechSynthesizer">,
  { callerId, cue, lineIndex, text, locale }: CallerLine,
  options: PlaybackOptions,
): Promise<void> {
  if (locale !== "en" && (await speechSynthesizer.hasOfflineVoice(locale))) {
    const { pitch, rate } = CALLERS[callerId];
    return speechSynthesizer.speak(text, { ...options, locale, pitch, rate });
  }
  return audioPlayer.play(getRecordingName(callerId, cue, lineIndex), options);
}
