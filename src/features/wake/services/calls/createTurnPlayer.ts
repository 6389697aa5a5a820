import type { Cue } from "@wakeline/common/callers/cues";
import { type CallerLines, loadCallerLines } from "@wakeline/common/callers/loadCallerLines";
import { RECORDED_LINES } from "@wakeline/common/callers/recordedLines";
import { selectLineIndex } from "@wakeline/common/callers/selectLineIndex";

import { interfaceLocaleAtom } from "../../../../atoms/localization";
import type { Services } from "../../../../atoms/Services";
import { speakCallerLine } from "../../../../core/callers/speakCallerLine";
import type { CallOptions } from "./Call";
import { createPhoneVoice } from "./createPhoneVoice";
import type { TurnPart } from "./recordedTurns";
import { runPlayback } from "./runPlayback";

/** Returns the lines of the first member of `locales` that has any. */
async function loadFirstLines(locales: string[]): Promise<{ lines: CallerLines; locale: string }> {
  for (const locale of locales) {
    const lines = await loadCallerLines(locale);
    if (lines !== null) return { lines, locale };
  }
  return { lines: RECORDED_LINES, locale: "en" };
}

/** Returns a function that plays and captions one turn of a recorded call. */
export function createTurnPlayer(
  services: Services,
  options: CallOptions,
): (parts: TurnPart[], signal: AbortSignal) => Promise<void> {
  const { test, onReport } = options;
  const phoneVoice = createPhoneVoice(services, options);
  const lineOutputs = {
    audioPlayer: services.audioPlayer,
    speechSynthesizer: {
      ...services.speechSynthesizer,
      hasOfflineVoice: phoneVoice.hasOfflineVoice,
    },
  };
  const previousLineIndexes: Partial<Record<Cue, number>> = {};

  async function playLine(cue: Cue, signal: AbortSignal): Promise<void> {
    const { callerId } = test;
    const { lines, locale } = await loadFirstLines([
      test.locale,
      services.store.get(interfaceLocaleAtom),
    ]);
    if (signal.aborted) return;

    const texts = lines[callerId][cue];
    const lineIndex = selectLineIndex({
      lineCount: texts.length,
      previousIndex: previousLineIndexes[cue],
      randomValue: services.random.getFloat(),
    });
    previousLineIndexes[cue] = lineIndex;

    const line = { callerId, cue, lineIndex, text: texts[lineIndex] ?? "", locale };
    onReport({ type: "callerText", text: line.text });
    await runPlayback((playback) => speakCallerLine(lineOutputs, line, playback), {
      ...options,
      signal,
    });
  }

  async function playPart(part: TurnPart, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    if (part.type === "line") return playLine(part.cue, signal);

    if (part.hasCaption) onReport({ type: "callerText", text: part.text });
    await phoneVoice.speakText(part.text, part.locale, signal);
  }

  return async (parts, signal) => {
    for (const part of parts) await playPart(part, signal);
  };
}
