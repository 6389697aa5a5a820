import "../../../../../test/device/installNativeModules";

import { NativeModules } from "react-native";

import { createPcmPlayer } from "../../../../../src/core/platform/device/createPcmPlayer";

const { WakelinePcmPlayer } = NativeModules;

function openStream() {
  const controller = new AbortController();
  const options = { sampleRateHz: 24_000, volume: 1, signal: controller.signal };
  return { controller, stream: createPcmPlayer().openStream(options) };
}

it("sends early writes in order once the native stream is open", async () => {
  const calls: string[] = [];
  WakelinePcmPlayer.playStream.mockImplementation(async () => calls.push("open"));
  WakelinePcmPlayer.writeSamples.mockImplementation((samples: string) => calls.push(samples));
  WakelinePcmPlayer.endStream.mockImplementation(() => calls.push("end"));
  const { stream } = openStream();

  stream.write(Int16Array.of(1, -1));
  await stream.end();

  expect(calls).toEqual(["open", "AQD//w==", "end"]);
});

it("stops the native stream on abort", async () => {
  const { controller } = openStream();
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  expect(WakelinePcmPlayer.stopStream).toHaveBeenCalledTimes(1);
});

it("sends nothing after the stream has closed", async () => {
  WakelinePcmPlayer.playStream.mockResolvedValue(undefined);
  const { controller, stream } = openStream();
  await stream.end();

  stream.write(Int16Array.of(1));
  controller.abort();

  expect(WakelinePcmPlayer.writeSamples).not.toHaveBeenCalled();
  expect(WakelinePcmPlayer.stopStream).not.toHaveBeenCalled();
});

it("rejects the end of a stream that failed earlier", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  WakelinePcmPlayer.playStream.mockRejectedValue(new Error("Engine did not start"));
  const { stream } = openStream();
  await jest.advanceTimersByTimeAsync(0);

  await expect(stream.end()).rejects.toThrow("Engine did not start");
});
