import { NativeModules } from "react-native";

// Replaces only the native halves, so that the audio libraries' own JavaScript runs in the tests.
// The libraries read `NativeModules` when they load, so a test imports this file first.

function createMethods(...names: string[]): Record<string, jest.Mock> {
  return Object.fromEntries(
    [...names, "addListener", "removeListeners"].map((name) => [name, jest.fn()]),
  );
}

const modules = {
  RNAudioRecord: createMethods("init", "start", "stop"),
  RNSound: createMethods("prepare", "setVolume", "play", "getCurrentTime", "release"),
  Voice: createMethods("startSpeech", "destroySpeech"),
  WakelineDevice: createMethods("acquireAudioSession", "releaseAudioSession"),
  WakelinePcmPlayer: createMethods(
    "playStream",
    "writeSamples",
    "endStream",
    "stopStream",
    "onPlaybackProgress",
  ),
  WakelineRinger: createMethods("listFiredOccurrences"),
  WakelineSpeech: createMethods("findOfflineRecognizerLocale"),
};

Object.assign(NativeModules, modules, {
  RNSound: { ...modules.RNSound, getDirectories: () => ({ MainBundlePath: "/Wakeline.app" }) },
});

beforeEach(() => {
  jest.useFakeTimers();
  for (const method of Object.values(modules).flatMap(Object.values)) method.mockReset();

  const { RNAudioRecord, RNSound, Voice, WakelinePcmPlayer, WakelineSpeech } = NativeModules;
  RNAudioRecord.start.mockResolvedValue(undefined);
  RNSound.prepare.mockImplementation(
    (_path: string, _key: number, _options: object, callback: (error: null) => void) =>
      setTimeout(() => callback(null)),
  );
  Voice.destroySpeech.mockImplementation((callback: () => void) => callback());
  WakelinePcmPlayer.playStream.mockReturnValue(new Promise(() => {}));
  WakelinePcmPlayer.onPlaybackProgress.mockReturnValue({ remove() {} });
  WakelineSpeech.findOfflineRecognizerLocale.mockResolvedValue("en-US");
});

afterEach(() => {
  jest.clearAllTimers();
});
