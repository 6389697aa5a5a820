/** Aborting `signal` ends an operation early; its promise then resolves. A failure rejects it. */
interface AbortableOptions {
  signal: AbortSignal;
}

export interface PlaybackOptions extends AbortableOptions {
  /** Gain from 0 to 1, relative to the system alarm volume. */
  volume: number;
  /** Called about once a second or more often, and only when the playback position advances. */
  onProgress?: () => void;
}

export interface AudioPlayer {
  /** Plays a bundled sound once. `soundName` has no extension. */
  play(soundName: string, options: PlaybackOptions): Promise<void>;
}

export interface PcmStream {
  write(samples: Int16Array): void;
  /** Resolves when everything written has been played. */
  end(): Promise<void>;
}

export interface PcmPlayer {
  /** Opens a 16-bit mono stream. One stream is open at a time. */
  openStream(options: PlaybackOptions & { sampleRateHz: number }): PcmStream;
}

export interface SpeechOptions extends PlaybackOptions {
  locale: string;
  /** Multipliers of the voice's default, where 1 is unchanged. */
  pitch: number;
  rate: number;
}

export interface SpeechSynthesizer {
  hasOfflineVoice(locale: string): Promise<boolean>;
  speak(text: string, options: SpeechOptions): Promise<void>;
}

export interface RecognitionOptions extends AbortableOptions {
  locale: string;
  onPartialText: (text: string) => void;
}

export interface SpeechRecognizer {
  /** Whether `locale` can be recognized without audio leaving the phone. */
  isAvailable(locale: string): Promise<boolean>;
  /**
   * Resolves with one utterance after the microphone is released. Silence and no-match give an
   * empty string; an abort gives the last partial text.
   */
  recognize(options: RecognitionOptions): Promise<string>;
}

export const MICROPHONE_SAMPLE_RATE_HZ = 16_000;

export interface CaptureOptions extends AbortableOptions {
  onSamples: (samples: Int16Array) => void;
}

export interface Microphone {
  /** Streams mono samples until `signal` aborts, and resolves after the microphone is released. */
  capture(options: CaptureOptions): Promise<void>;
}
