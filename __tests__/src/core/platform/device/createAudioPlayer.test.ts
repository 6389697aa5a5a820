import "../../../../../test/device/installNativeModules";

import { NativeModules } from "react-native";

import { createAudioPlayer } from "../../../../../src/core/platform/device/createAudioPlayer";

const { RNSound, WakelineDevice } = NativeModules;

async function startPlayback() {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const options = { volume: 1, signal: controller.signal, onProgress };
  const result = createAudioPlayer().play("tone_harp", options);
  await jest.advanceTimersByTimeAsync(1);
  return { controller, onProgress, result };
}

function invokeLastCallback(method: jest.Mock, value: unknown) {
  method.mock.lastCall.at(-1)(value);
}

it("resolves when playback completes", async () => {
  const { result } = await startPlayback();

  invokeLastCallback(RNSound.play, true);

  await expect(result).resolves.toBeUndefined();
});

it("rejects when playback fails", async () => {
  const { result } = await startPlayback();

  invokeLastCallback(RNSound.play, false);

  await expect(result).rejects.toThrow("Failed to play sound tone_harp");
});

it("releases the audio session when the sound fails to load", async () => {
  RNSound.prepare.mockReset();
  const { result } = await startPlayback();

  invokeLastCallback(RNSound.prepare, { message: "resource not found" });

  await expect(result).rejects.toThrow("resource not found");
  expect(WakelineDevice.releaseAudioSession).toHaveBeenCalledTimes(1);
});

it("releases the player on abort", async () => {
  const { controller, result } = await startPlayback();

  controller.abort();
  await result;

  expect(RNSound.release).toHaveBeenCalledTimes(1);
});

it("does not play a sound that was aborted while it loaded", async () => {
  RNSound.prepare.mockReset();
  const { controller, result } = await startPlayback();

  controller.abort();
  invokeLastCallback(RNSound.prepare, null);
  await result;

  expect(RNSound.play).not.toHaveBeenCalled();
});

it("reports progress only when the position advances", async () => {
  const { onProgress } = await startPlayback();

  for (const positionSeconds of [0, 0.5, 1, 1, 1]) {
    await jest.advanceTimersByTimeAsync(500);
    invokeLastCallback(RNSound.getCurrentTime, positionSeconds);
  }

  expect(onProgress).toHaveBeenCalledTimes(2);
});
