import type { AudioPlayer, PcmPlayer } from "../../src/core/platform/audio";

const PCM_FULL_SCALE = 32_768;

export function getSoundUrl(soundName: string): string {
  return `/${soundName}.mp3`;
}

export const browserAudioPlayer: AudioPlayer = {
  play: (soundName, { volume, signal, onProgress }) =>
    new Promise((resolve, reject) => {
      if (signal.aborted) return resolve();
      const audio = Object.assign(new Audio(getSoundUrl(soundName)), { volume });
      audio.ontimeupdate = () => onProgress?.();
      audio.onended = () => resolve();
      audio.onerror = () => reject(new Error(`Playing soundName "${soundName}" failed`));
      signal.addEventListener("abort", () => {
        resolve();
        audio.pause();
      });
      audio.play().catch(reject);
    }),
};

export const browserPcmPlayer: PcmPlayer = {
  openStream({ sampleRateHz, volume, signal, onProgress }) {
    const context = new AudioContext();
    const aborted = new Promise((resolve) => signal.addEventListener("abort", resolve));
    let drained: Promise<unknown> = Promise.resolve();
    let nextStartSeconds = 0;
    let closing: Promise<void> | undefined;

    function closeContext(): Promise<void> {
      return (closing ??= context.close());
    }

    void aborted.then(closeContext);
    return {
      write(samples) {
        if (closing || samples.length === 0) return;
        const buffer = context.createBuffer(1, samples.length, sampleRateHz);
        buffer.copyToChannel(
          Float32Array.from(samples, (sample) => (sample * volume) / PCM_FULL_SCALE),
          0,
        );
        const source = new AudioBufferSourceNode(context, { buffer });
        source.connect(context.destination);
        nextStartSeconds = Math.max(nextStartSeconds, context.currentTime);
        source.start(nextStartSeconds);
        nextStartSeconds += buffer.duration;
        drained = new Promise((resolve) => (source.onended = resolve)).then(onProgress);
      },
      end: () => Promise.race([drained, aborted]).then(closeContext),
    };
  },
};
