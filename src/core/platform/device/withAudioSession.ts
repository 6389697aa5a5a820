import NativeWakelineDevice from "../native/NativeWakelineDevice";

/** Holds the audio session while `operation` runs. Skips `operation` if `signal` aborts first. */
export async function withAudioSession<T>(
  signal: AbortSignal,
  operation: () => Promise<T>,
): Promise<T | null> {
  if (signal.aborted) return null;

  try {
    await NativeWakelineDevice.acquireAudioSession();
  } catch (error) {
    // iOS refuses the session to an app that was just left, which is also a reason for an abort.
    if (signal.aborted) return null;
    throw error;
  }

  try {
    return signal.aborted ? null : await operation();
  } finally {
    NativeWakelineDevice.releaseAudioSession();
  }
}
