import type { Environment } from "../../server/src/config/parseEnvironment";

export const LOOPBACK_HOST = "127.0.0.1";

/** Listens on a free port that only this machine can reach. */
export const FREE_LOOPBACK_PORT = { host: LOOPBACK_HOST, port: 0 };

/** Completes the real server's configuration on a developer's machine. */
export const LOCAL_SERVER_ENVIRONMENT: Environment = {
  HOST: LOOPBACK_HOST,
  SERVER_SECRET: "a-public-secret-for-development-only",
  TRUSTED_PROXY_COUNT: "0",
};

/** Points the three AI stages at the fake AI service at `url`. */
export function createFakeAiEnvironment(url: string): Environment {
  return {
    TRANSCRIPTION_URL: `${url}/v1`,
    TRANSCRIPTION_MODEL: "fake-transcription",
    TRANSCRIPTION_LOCALES: "en",
    CHAT_URL: `${url}/v1`,
    CHAT_MODEL: "fake-chat",
    SPEECH_URL: `${url}/v1`,
    SPEECH_MODEL: "fake-speech",
    SPEECH_LOCALES: "en",
    SPEECH_DEFAULT_VOICE: "fake-voice",
  };
}
