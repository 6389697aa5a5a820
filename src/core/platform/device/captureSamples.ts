import { decodePcm } from "@wakeline/common/audio/pcm";
import { toByteArray } from "base64-js";
import AudioRecord from "react-native-audio-record";

import { type CaptureOptions, MICROPHONE_SAMPLE_RATE_HZ } from "../audio";
import { waitUnlessAborted } from "./abort";

/** Resolves when `signal` aborts, and when iOS interrupts the audio session. */
export async function captureSamples({ signal, onSamples }: CaptureOptions): Promise<void> {
  const subscriptions = [
    AudioRecord.on("data", (base64Samples) => {
      if (!signal.aborted) onSamples(decodePcm(toByteArray(base64Samples)));
    }),
  ];

  const completion = new Promise<void>((resolve, reject) => {
    subscriptions.push(
      AudioRecord.on("interruption", () => resolve()),
      AudioRecord.on("error", (message) => reject(new Error(message))),
    );
    AudioRecord.init({ sampleRate: MICROPHONE_SAMPLE_RATE_HZ, channels: 1, bitsPerSample: 16 });
    AudioRecord.start().catch(reject);
  });

  try {
    await waitUnlessAborted(completion, signal);
  } finally {
    await AudioRecord.stop();
    subscriptions.forEach((subscription) => subscription.remove());
  }
}
