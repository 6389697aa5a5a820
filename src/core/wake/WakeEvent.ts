import type { Grade } from "@wakeline/common/challenge/Challenge";
import type { TestProgress } from "@wakeline/common/challenge/TestProgress";

import type { WakeOptions } from "../../models/Alarm";
import type { Morning } from "../../models/Morning";
import type { WakeRecord } from "../../models/WakeRecord";
import type { FiredOccurrence } from "../platform/Ringer";

/** What the live call and the recorded call both report. */
export type CallReport =
  | { type: "socketOpened"; serverCallCount: number }
  /** The caller has a turn, which waits for the `playTurn` effect. */
  | { type: "turnReady" }
  | { type: "callerText"; text: string }
  | { type: "turnPlayed" }
  | { type: "playbackAdvanced" }
  /** The microphone of a live call hears something as loud as a voice. */
  | { type: "speechLevelHeard" }
  | { type: "partialText"; text: string }
  | { type: "userText"; text: string }
  | { type: "testResult"; grade: Grade; progress: TestProgress; isPassed: boolean }
  | { type: "speechInputUnavailable" }
  /** The live call did not open, or cannot continue. */
  | { type: "disconnected" }
  /** Playback, the recognizer or the AI service failed. */
  | { type: "failed" };

export type CallInput =
  | { type: "answerEdited" }
  | { type: "answerSubmitted"; text: string }
  | { type: "microphonePressed" }
  | { type: "farewellSkipped" };

export type TapEvent =
  | { type: "listenPressed" }
  | { type: "calibrated" }
  | { type: "soundDetected"; sound: "knock" | "water" }
  | { type: "microphoneChecked"; isAvailable: boolean };

export type WakeEvent =
  | { type: "launched" }
  /** Time passed, or a value of `WakeContext` changed. */
  | { type: "tick" }
  | { type: "occurrencesListed"; occurrences: FiredOccurrence[] }
  /** The stored record was unreadable at launch, and has now been read. */
  | { type: "recordRecovered"; record: WakeRecord }
  | { type: "morningSaved"; morning: Morning }
  | { type: "practiceStarted"; options: WakeOptions; isFajr: boolean }
  | { type: "practiceStopped"; kind: "practice" | "testAlarm" }
  | { type: "sumSubmitted"; answer: number }
  | { type: "giveUpPressed" }
  | { type: "resultDismissed" }
  | { type: "callReport"; report: CallReport }
  | { type: "callInput"; input: CallInput }
  | { type: "tap"; event: TapEvent };

export type DispatchWakeEvent = (event: WakeEvent) => void;
