import { decodePcm } from "@wakeline/common/audio/pcm";
import { toByteArray } from "base64-js";
import AudioRecord from "react-native-audio-record";

import { type CaptureOptions, MICROPHONE_SAMPLE_RATE_HZ } from "../audio";
import { waitUnlessAborted } from "./abort";

export async function captureSamples({ signal, onSamples }: CaptureOptions): Promise<void> {
  const subscriptions = [
    AudioRecord.on("data", (base64Samples) => {
      if (!signal.aborted) onSamples(decodePcm(toByteArray(base64Samples)));
    }),
  ];

  const failure = new Promise<never>((_resolve, reject) => {
    subscriptions.push(AudioRecord.on("error", (message) => reject(new Error(message))));
    AudioRecord.init({ sampleRate: MICROPHONE_SAMPLE_RATE_HZ, channels: 1, bitsPerSample: 16 });
    AudioRecord.start().catch(reject);
  });

  try {
    await waitUnlessAborted(failure, signal);
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
    await AudioRecord.stop();
  }
}
