import type { ReplyCue } from "@wakeline/common/challenge/classifyReply";

import type { VoiceActivityDetector } from "../audio/createVoiceActivityDetector";
import { createReplyRecorder, SAMPLES_PER_MS } from "./createReplyRecorder";

/** The silence that ends a correct answer. */
const CORRECT_REPLY_SILENCE_MS = 250;
/** The silence that ends any other reply, which may be a sleepy pause: "forty... seven". */
const OTHER_REPLY_SILENCE_MS = 1_200;
/** Transcription starts during the silence, once that is longer than a gap inside a word. */
const EARLY_TRANSCRIPTION_SILENCE_MS = 150;
/** Bounds the requests for a reply with very many pauses. It then ends like an incorrect one. */
const MAX_EARLY_TRANSCRIPTION_COUNT = 16;
/** Ends a reply whose audio stops arriving, as when the app releases the microphone. */
const AUDIO_GAP_TIMEOUT_MS = 2_000;
/** Input latency and reverberation put the caller's last syllable into the first audio. */
const ECHO_TAIL_MS = 300;

interface ListenOptions {
  detector: VoiceActivityDetector;
  noInputTimeoutMs: number;
  /** Must abort in each of the three callbacks, or earlier to stop listening. */
  signal: AbortSignal;
  transcribeAudio: (chunks: Int16Array[], signal: AbortSignal) => Promise<string>;
  classifyTranscript: (text: string) => ReplyCue;
  onReply: (text: string) => void;
  onNoInput: () => void;
  onError: (error: unknown) => void;
}

interface Transcription {
  controller: AbortController;
  result?: { text: string; cue: ReplyCue };
}

export interface ReplyListener {
  pushSamples(samples: Int16Array): void;
}

/** Decides when the sleeper's turn ends. Each pause transcribes the whole reply so far. */
export function listenForReply(options: ListenOptions): ReplyListener {
  const { detector, signal, onReply, onNoInput, onError } = options;
  let recorder = createReplyRecorder();
  let transcription: Transcription | null = null;
  let transcriptionCount = 0;
  let receivedMs = 0;
  let hasAudioStopped = false;
  let isPromptDue = false;

  const noInputTimer = setTimeout(() => {
    isPromptDue = true;
    if (!recorder.hasSpeech()) onNoInput();
  }, options.noInputTimeoutMs);

  const audioGapTimer = setTimeout(() => {
    hasAudioStopped = true;
    evaluateReply();
  }, AUDIO_GAP_TIMEOUT_MS);

  signal.addEventListener("abort", () => {
    clearTimeout(noInputTimer);
    clearTimeout(audioGapTimer);
    discardTranscription();
  });

  function discardTranscription(): void {
    transcription?.controller.abort();
    transcription = null;
  }

  async function transcribeReply(): Promise<void> {
    const current: Transcription = { controller: new AbortController() };
    transcription = current;
    transcriptionCount += 1;
    try {
      const text = await options.transcribeAudio(recorder.getChunks(), current.controller.signal);
      if (transcription !== current) return;
      current.result = { text, cue: options.classifyTranscript(text) };
      evaluateReply();
    } catch (error) {
      if (transcription === current) onError(error);
    }
  }

  /** Snoring and rustling give an empty transcript or a stock phrase. Neither is a reply. */
  function discardNoise(): void {
    discardTranscription();
    recorder = createReplyRecorder();
    if (isPromptDue) onNoInput();
  }

  function evaluateReply(): void {
    if (!recorder.hasSpeech()) return;
    const silenceMs = hasAudioStopped || recorder.isFull() ? Infinity : detector.getSilenceMs();

    if (!transcription) {
      const isEarly = transcriptionCount < MAX_EARLY_TRANSCRIPTION_COUNT;
      const minSilenceMs = isEarly ? EARLY_TRANSCRIPTION_SILENCE_MS : OTHER_REPLY_SILENCE_MS;
      if (silenceMs >= minSilenceMs) void transcribeReply();
      return;
    }
    if (!transcription.result) return;

    const { text, cue } = transcription.result;
    const isCorrect = cue === "correctAnswer";
    if (silenceMs < (isCorrect ? CORRECT_REPLY_SILENCE_MS : OTHER_REPLY_SILENCE_MS)) return;
    if (cue === "noInput") discardNoise();
    else onReply(text);
  }

  return {
    pushSamples(samples) {
      if (recorder.isFull()) return;
      hasAudioStopped = false;
      audioGapTimer.refresh();

      receivedMs += samples.length / SAMPLES_PER_MS;
      const isSpeech = detector.pushSamples(samples) && receivedMs > ECHO_TAIL_MS;
      recorder.appendSamples(samples, { isSpeech });
      if (isSpeech) discardTranscription();
      evaluateReply();
    },
  };
}
