import { type Microphone, MICROPHONE_SAMPLE_RATE_HZ } from "../../src/core/platform/audio";

const CHUNK_SAMPLE_COUNT = 1_024;
const PCM_MAX_VALUE = 32_767;

export const browserMicrophone: Microphone = {
  async capture({ signal, onSamples }) {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { noiseSuppression: false, autoGainControl: false },
    });
    const context = new AudioContext({ sampleRate: MICROPHONE_SAMPLE_RATE_HZ });
    const processor = context.createScriptProcessor(CHUNK_SAMPLE_COUNT, 1, 1);
    processor.onaudioprocess = ({ inputBuffer }) =>
      onSamples(Int16Array.from(inputBuffer.getChannelData(0), (sample) => sample * PCM_MAX_VALUE));
    context.createMediaStreamSource(stream).connect(processor).connect(context.destination);

    if (!signal.aborted) await new Promise((resolve) => signal.addEventListener("abort", resolve));
    stream.getTracks().forEach((track) => track.stop());
    await context.close();
  },
};
