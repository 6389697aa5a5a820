import "../../../../../test/device/installNativeModules";

import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

import { createAudioInput } from "../../../../../src/core/platform/device/createAudioInput";

const { RNAudioRecord, Voice, WakelineDevice, WakelineSpeech } = NativeModules;

async function startRecognition(input = createAudioInput()) {
  const controller = new AbortController();
  const onPartialText = jest.fn();
  const options = { locale: "en", signal: controller.signal, onPartialText };
  const result = input.speechRecognizer.recognize(options);
  await jest.advanceTimersByTimeAsync(0);
  return { controller, onPartialText, result };
}

async function startCapture(input = createAudioInput()) {
  const controller = new AbortController();
  const onSamples = jest.fn();
  const result = input.microphone.capture({ signal: controller.signal, onSamples });
  await jest.advanceTimersByTimeAsync(0);
  return { controller, onSamples, result };
}

function emitPartialText(text: string) {
  if (Platform.OS === "ios") DeviceEventEmitter.emit("onSpeechResults", { value: [text] });
  DeviceEventEmitter.emit("onSpeechPartialResults", { value: [text] });
}

function emitFinalText(text: string) {
  DeviceEventEmitter.emit("onSpeechResults", { value: [text] });
}

function emitRecognizerError(code: string) {
  DeviceEventEmitter.emit("onSpeechError", { error: { code } });
}

async function emitInterruption() {
  DeviceEventEmitter.emit("audioRecordInterruption", "AVAudioSessionInterruptionNotification");
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "android");
});

describe("speech recognizer", () => {
  it.each([
    ["forty seven", "forty seven"],
    ["", "forty"],
  ])("resolves a final text of %j with %j", async (finalText, expected) => {
    const { result } = await startRecognition();

    emitPartialText("forty");
    emitFinalText(finalText);

    await expect(result).resolves.toBe(expected);
  });

  it.each(["android", "ios"] as const)(
    "ends an utterance 1,500 ms after its last change on %s",
    async (platform) => {
      jest.replaceProperty(Platform, "OS", platform);
      const { result } = await startRecognition();

      emitPartialText("forty");
      await jest.advanceTimersByTimeAsync(1_400);
      emitPartialText("forty seven");
      await jest.advanceTimersByTimeAsync(1_500);

      await expect(result).resolves.toBe("forty seven");
    },
  );

  it("resolves with an empty string when the recognizer reports nothing", async () => {
    const { result } = await startRecognition();

    await jest.advanceTimersByTimeAsync(8_000);

    await expect(result).resolves.toBe("");
  });

  it.each(["6", "7", "1110"])("treats error code %s as silence", async (code) => {
    const { result } = await startRecognition();

    emitRecognizerError(code);

    await expect(result).resolves.toBe("");
  });

  it("rejects on an audio error", async () => {
    const { result } = await startRecognition();

    emitRecognizerError("3");

    await expect(result).rejects.toThrow("code 3");
  });

  it("restarts after the recognition service disconnects", async () => {
    const { result } = await startRecognition();

    emitRecognizerError("11");
    await jest.advanceTimersByTimeAsync(300);
    emitFinalText("twelve");

    await expect(result).resolves.toBe("twelve");
  });

  it("resolves with the last partial text on abort", async () => {
    const { controller, result } = await startRecognition();

    emitPartialText("ninety");
    controller.abort();

    await expect(result).resolves.toBe("ninety");
  });

  it("rejects a locale that has no on-device model", async () => {
    WakelineSpeech.findOfflineRecognizerLocale.mockResolvedValue(null);
    const options = { locale: "ha", signal: new AbortController().signal, onPartialText() {} };

    await expect(createAudioInput().speechRecognizer.recognize(options)).rejects.toThrow(
      "No on-device recognizer supports locale ha",
    );
  });

  it("starts only after a capture has released the microphone", async () => {
    const calls: string[] = [];
    RNAudioRecord.stop.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      calls.push("capture released");
    });
    Voice.startSpeech.mockImplementation(() => calls.push("recognizer started"));
    const input = createAudioInput();
    const capture = await startCapture(input);

    capture.controller.abort();
    await startRecognition(input);
    await jest.runAllTimersAsync();

    expect(calls).toEqual(["capture released", "recognizer started"]);
  });
});

describe("microphone", () => {
  it("decodes little-endian samples", async () => {
    const { onSamples } = await startCapture();

    DeviceEventEmitter.emit("data", "AQD//w==");

    expect(onSamples).toHaveBeenCalledWith(Int16Array.of(1, -1));
  });

  it("delivers samples again after an interruption", async () => {
    const { onSamples } = await startCapture();
    RNAudioRecord.start.mockImplementation(async () => DeviceEventEmitter.emit("data", "AQA="));

    await emitInterruption();

    expect(onSamples).toHaveBeenCalledWith(Int16Array.of(1));
  });

  it("rejects when the audio session stays interrupted", async () => {
    const { result } = await startCapture();
    WakelineDevice.acquireAudioSession.mockRejectedValue(new Error("Session activation failed"));

    void emitInterruption();

    await expect(result).rejects.toThrow("Session activation failed");
  });

  it("rejects when recording fails", async () => {
    const { result } = await startCapture();

    DeviceEventEmitter.emit("audioRecordError", "AudioRecord.read returned -6");

    await expect(result).rejects.toThrow("returned -6");
  });

  it("is free for recognition after a capture fails to start", async () => {
    RNAudioRecord.start.mockRejectedValue(new Error("Microphone in use"));
    const input = createAudioInput();
    const options = { signal: new AbortController().signal, onSamples() {} };
    await expect(input.microphone.capture(options)).rejects.toThrow("Microphone in use");

    const { result } = await startRecognition(input);
    emitFinalText("seven");

    await expect(result).resolves.toBe("seven");
  });
});
