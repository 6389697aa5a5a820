import {
  type CallerId,
  FAJR_CALLER_IDS,
  STANDARD_CALLER_IDS,
} from "@wakeline/common/callers/callerIds";
import { CALLERS } from "@wakeline/common/callers/callers";
import type { MathChallenge } from "@wakeline/common/challenge/Challenge";
import { generateMathChallenge } from "@wakeline/common/challenge/generateMathChallenge";
import { createSeededRandom, type GetFloat, pickItem } from "@wakeline/common/challenge/random";
import { startTest } from "@wakeline/common/challenge/startTest";
import { TEST_TYPES } from "@wakeline/common/challenge/testTypes";

import { DEFAULT_WAKE_OPTIONS, type WakeOptions, wakeOptionsSchema } from "../../models/Alarm";
import type { MathSkill } from "../../models/MathSkill";
import type { CallTest, PendingProof, SessionKind, WakeSession } from "../../models/WakeRecord";
import type { FiredOccurrence } from "../platform/Ringer";
import { parseRecordId } from "../scheduling/scheduleIds";
import { generateAdaptiveSum } from "./adaptiveMath";
import type { WakeContext } from "./Transition";

/** For an alarm or proof whose record cannot be loaded. */
const FALLBACK_OPTIONS: WakeOptions = { ...DEFAULT_WAKE_OPTIONS, proofDelayMin: 0 };

type SessionSettings = Pick<WakeSession, "options" | "isFajr" | "mode">;
type SessionIdentity = Pick<WakeSession, "id" | "kind" | "occurrences" | "alarmId" | "startedAt">;

function pickOtherItem<Item>(
  items: readonly Item[],
  previousItem: Item | null | undefined,
  getFloat: GetFloat,
): Item {
  return pickItem(
    items.filter((item) => item !== previousItem),
    getFloat,
  );
}

function selectCallerId(
  { options: { callerId }, isFajr }: SessionSettings,
  { lastMorning }: WakeContext,
  getFloat: GetFloat,
): CallerId {
  if (callerId !== "random" && (!isFajr || CALLERS[callerId].fajr)) return callerId;
  const candidateIds = isFajr ? FAJR_CALLER_IDS : STANDARD_CALLER_IDS;
  return pickOtherItem<CallerId>(candidateIds, lastMorning?.callerId, getFloat);
}

function createCallTest(
  settings: SessionSettings,
  context: WakeContext,
  getFloat: GetFloat,
): CallTest {
  const { options } = settings;
  const { callLocale: locale, lastMorning } = context;
  const testType =
    options.testType === "callerChoice"
      ? pickOtherItem(TEST_TYPES, lastMorning?.testType, getFloat)
      : options.testType;

  return {
    callerId: selectCallerId(settings, context, getFloat),
    locale,
    progress: startTest({ testType, difficulty: options.difficulty, locale, getFloat }),
  };
}

export function generateNumberPadSum(
  { mode, options }: SessionSettings,
  { level }: MathSkill,
  getFloat: GetFloat,
): MathChallenge {
  return mode === "proof"
    ? generateAdaptiveSum(level, getFloat)
    : generateMathChallenge(options.difficulty, getFloat);
}

function createSession(base: SessionIdentity & SessionSettings, context: WakeContext): WakeSession {
  const getFloat = createSeededRandom(context.seed);
  return {
    ...base,
    test: base.mode === "call" ? createCallTest(base, context, getFloat) : null,
    sum: generateNumberPadSum(base, context.mathSkill, getFloat),
    hasFailedSum: false,
    live: false,
    liveSeconds: 0,
  };
}

function getSessionKind({ kind, scheduledAlarmId }: FiredOccurrence): SessionKind {
  if (kind === "proof") return "proof";
  return parseRecordId("testAlarm", scheduledAlarmId) === null ? "alarm" : "testAlarm";
}

export function createRingSession(
  occurrence: FiredOccurrence,
  pendingProofs: PendingProof[],
  context: WakeContext,
): WakeSession {
  const { id, title, dueAtMs, scheduledAlarmId } = occurrence;
  const kind = getSessionKind(occurrence);
  const alarmId = parseRecordId("alarm", scheduledAlarmId) ?? "";

  function findSessionSettings(): SessionSettings {
    if (kind === "testAlarm") return { mode: "call", options: DEFAULT_WAKE_OPTIONS, isFajr: false };
    if (kind === "proof") {
      const options = pendingProofs.find((proof) => proof.id === id)?.options ?? FALLBACK_OPTIONS;
      return { mode: "proof", options, isFajr: false };
    }
    const alarm = context.alarms.find((candidate) => candidate.id === alarmId);
    if (alarm === undefined) return { mode: "classic", options: FALLBACK_OPTIONS, isFajr: false };
    return {
      mode: alarm.quiet ? "proof" : "call",
      options: wakeOptionsSchema.parse(alarm),
      isFajr: alarm.isFajr,
    };
  }

  const identity = { id, kind, occurrences: [{ id, kind, title }], alarmId, startedAt: dueAtMs };
  return createSession({ ...identity, ...findSessionSettings() }, context);
}

export function createPracticeSession(
  { options, isFajr }: Pick<WakeSession, "options" | "isFajr">,
  context: WakeContext,
): WakeSession {
  return createSession(
    {
      id: "practice",
      kind: "practice",
      occurrences: [],
      alarmId: "",
      startedAt: context.nowMs,
      mode: "call",
      options: { ...options, quiet: false, ramp: false },
      isFajr,
    },
    context,
  );
}
