import type { Cue } from "@wakeline/common/callers/cues";
import type { CallerLines } from "@wakeline/common/callers/loadCallerLines";
import { selectLineIndex } from "@wakeline/common/callers/selectLineIndex";
import { getTestPrompt } from "@wakeline/common/challenge/getTestPrompt";
import type { TestProgress } from "@wakeline/common/challenge/TestProgress";
import type { CallContext } from "@wakeline/common/protocol/callSession";

import type { AiService } from "../ai/AiService";
import { revealsAnswer } from "./answerSecrecy";
import { createConversation, type ModelRequest } from "./createConversation";
import { readAhead } from "./readAhead";
import type { Segment } from "./sendTurn";
import { CORRECT_OPENING_TASK, TURN_PLANS, type TurnKind } from "./turnPlans";

export interface Turn {
  kind: TurnKind;
  /** The state of the test after the reply. */
  progress: TestProgress;
  transcript?: string;
}

interface Opening {
  /** Undefined when the model writes the opening. */
  line?: string;
  segments: Iterable<Segment> | AsyncIterable<Segment>;
}

interface ComposerOptions {
  context: CallContext;
  lines: CallerLines | null;
  aiService: AiService;
  /** Aborts when the call ends. */
  callSignal: AbortSignal;
}

interface TurnComposer {
  /** Synthesizes the opening that follows a correct answer, before that answer is given. */
  prepareCorrectOpening(): void;
  composeTurn(turn: Turn, signal: AbortSignal): AsyncIterable<Segment>;
}

export function createTurnComposer(options: ComposerOptions): TurnComposer {
  const { context, lines, aiService, callSignal } = options;
  const { callerId, locale } = context;
  const conversation = createConversation(context, aiService);
  const previousIndexByCue = new Map<Cue, number>();
  let preparedOpening: Opening | null = null;

  function synthesizeSegment(
    text: string,
    signal: AbortSignal,
    streamSpeech = aiService.streamSpeech,
  ): Segment {
    const audio = aiService.canSynthesize(locale)
      ? readAhead(streamSpeech(text, callerId, signal))
      : null;
    return { text, isSecret: false, audio };
  }

  /** Returns null in a language that has no lines. */
  function synthesizeLine(cue: Cue, signal: AbortSignal): Opening | null {
    if (!lines) return null;
    const cueLines = lines[callerId][cue];
    const lineIndex = selectLineIndex({
      lineCount: cueLines.length,
      previousIndex: previousIndexByCue.get(cue),
      randomValue: Math.random(),
    });
    previousIndexByCue.set(cue, lineIndex);
    const line = cueLines[lineIndex];
    if (!line) return null;
    return { line, segments: [synthesizeSegment(line, signal, aiService.streamCachedSpeech)] };
  }

  async function* generateCorrectOpening(): AsyncGenerator<Segment> {
    const clauses = conversation.streamClauses({ task: CORRECT_OPENING_TASK }, callSignal);
    for await (const clause of clauses) yield synthesizeSegment(clause, callSignal);
  }

  function prepareCorrectOpening(): void {
    preparedOpening ??= synthesizeLine("correctAnswer", callSignal) ?? {
      segments: readAhead(generateCorrectOpening()),
    };
  }

  function consumeOpening(cue: Cue, signal: AbortSignal): Opening | null {
    if (cue !== "correctAnswer") return synthesizeLine(cue, signal);
    prepareCorrectOpening();
    const opening = preparedOpening;
    preparedOpening = null;
    return opening;
  }

  async function* generateReaction(
    { kind, progress }: Turn,
    request: ModelRequest,
    signal: AbortSignal,
  ): AsyncGenerator<Segment> {
    const spokenClauses: string[] = [];
    for await (const clause of conversation.streamClauses(request, signal)) {
      const isAnswerSecret = kind !== "greeting" && kind !== "passed";
      if (isAnswerSecret && revealsAnswer(clause, progress, locale)) continue;
      spokenClauses.push(clause);
      yield synthesizeSegment(clause, signal);
    }
    if (spokenClauses.length > 0) conversation.recordExchange(request, spokenClauses.join(" "));
  }

  function synthesizeQuestion(progress: TestProgress, signal: AbortSignal): Segment[] {
    const { secret, question } = getTestPrompt(progress, locale);
    const secretSegments = secret
      ? [{ ...synthesizeSegment(secret.spokenText, signal), isSecret: true }]
      : [];
    return [...secretSegments, synthesizeSegment(question.spokenText, signal)];
  }

  return {
    prepareCorrectOpening,
    async *composeTurn(turn, signal) {
      const { openingCue, task, isOpeningSufficient, hasQuestion } = TURN_PLANS[turn.kind];

      // All three parts start now, so that each is ready when the one before it has been sent.
      const opening = openingCue && consumeOpening(openingCue, signal);
      const request = { task, transcript: turn.transcript, alreadySaid: opening?.line };
      const reaction =
        opening && isOpeningSufficient ? [] : readAhead(generateReaction(turn, request, signal));
      const question = hasQuestion ? synthesizeQuestion(turn.progress, signal) : [];

      yield* opening?.segments ?? [];
      yield* reaction;
      yield* question;
    },
  };
}
