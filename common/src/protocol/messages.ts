/**
 * The call socket. A text frame is one JSON message. A binary frame is 16-bit mono PCM: microphone
 * audio at `CALL_INPUT_SAMPLE_RATE_HZ`, or the speech of the latest `callerText`.
 *
 * The app sends `authenticate` first, and receives `open` or `refusal`. The call is then
 * half-duplex, and the caller has the first turn:
 *
 * 1. The server sends `turnStart`, then each `callerText` followed by its audio, then `turnEnd`.
 *    Audio arrives faster than it plays, and may pause between two texts.
 * 2. The app sends `playbackFinished` after it has played the whole turn, or `interrupt` earlier.
 *    Microphone audio is ignored from `turnStart` until then, because a prompt can contain its
 *    own answer. A `typedAnswer` is accepted at any time, and interrupts the caller.
 * 3. The server listens. A reply produces `userText`, `testResult` and the next turn. Silence
 *    produces a turn that asks again.
 *
 * After the `testResult` that has `isPassed`, the caller has a last turn, and `end` follows its
 * playback. The server sends a `heartbeat` every `HEARTBEAT_INTERVAL_MS` in every phase. A stall is
 * `STALL_TIMEOUT_MS` without any frame, so it always means a network or server fault. A slow AI
 * service is not a stall: the server times it out and sends `end` with the reason `error`.
 */
import { z } from "zod";

import { gradeSchema } from "../challenge/Challenge";
import { MAX_UTTERANCE_LENGTH } from "../challenge/limits";
import { testProgressSchema } from "../challenge/TestProgress";
import { refusalSchema } from "./refusals";

const turnIndexSchema = z.int().nonnegative();

const endReasonSchema = z.enum([
  "passed",
  "timeLimit",
  /** A stage of the AI service failed. */
  "error",
  /** The app stopped sending frames, `keepAlive` included. */
  "idle",
  /** The app sent a malformed or oversized frame, or sent faster than a person can. */
  "protocolViolation",
  "slowReader",
  "shutdown",
]);

const clientMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("authenticate"), sessionToken: z.string() }),
  z.object({ type: z.literal("typedAnswer"), text: z.string().max(MAX_UTTERANCE_LENGTH) }),
  z.object({ type: z.literal("interrupt"), turnIndex: turnIndexSchema }),
  z.object({ type: z.literal("playbackFinished"), turnIndex: turnIndexSchema }),
  /** Sent periodically, so that a sleeper who only types is not idle. */
  z.object({ type: z.literal("keepAlive") }),
]);

const serverMessageSchema = z.discriminatedUnion("type", [
  refusalSchema.extend({ type: z.literal("refusal") }),
  z.object({ type: z.literal("open"), /** Includes this call. */ callsUsed: z.int() }),
  z.object({ type: z.literal("heartbeat") }),
  z.object({ type: z.literal("turnStart"), turnIndex: turnIndexSchema }),
  z.object({
    type: z.literal("callerText"),
    text: z.string(),
    /** The text has words to recall, so the transcript must hide it after this turn. */
    isSecret: z.boolean(),
    /** The rate of the audio that follows. Null when the phone must speak the text. */
    sampleRateHz: z.int().positive().nullable(),
  }),
  z.object({ type: z.literal("turnEnd") }),
  /** A whole reply, spoken or typed. */
  z.object({ type: z.literal("userText"), text: z.string() }),
  z.object({
    type: z.literal("testResult"),
    grade: gradeSchema,
    isPassed: z.boolean(),
    /** The state from which recorded lines continue after a handover. */
    progress: testProgressSchema,
  }),
  z.object({ type: z.literal("end"), reason: endReasonSchema }),
]);

export type EndReason = z.infer<typeof endReasonSchema>;
export type ClientMessage = z.infer<typeof clientMessageSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;

function parseMessage<Message>(schema: z.ZodType<Message>, frame: string): Message | null {
  try {
    return schema.parse(JSON.parse(frame));
  } catch {
    return null;
  }
}

/** Returns null when `frame` is malformed. */
export function parseClientMessage(frame: string): ClientMessage | null {
  return parseMessage(clientMessageSchema, frame);
}

/** Returns null when `frame` is malformed. */
export function parseServerMessage(frame: string): ServerMessage | null {
  return parseMessage(serverMessageSchema, frame);
}
