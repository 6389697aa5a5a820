import type { LocaleTag } from "@wakeline/common/locales/locales";

import {
  type AiRequest,
  createFakeAiService,
  type FakeAiBehavior,
} from "../../../dev/backend/createFakeAiService";
import { createFakeAiEnvironment, FREE_LOOPBACK_PORT } from "../../../dev/backend/localEnvironment";
import type { AiService } from "../../../server/src/ai/AiService";
import { createAiService } from "../../../server/src/ai/createAiService";
import { loadAiConfig } from "../../../server/src/config/loadAiConfig";
import type { Environment } from "../../../server/src/config/parseEnvironment";
import { type RunningServer, startHttpServer } from "../../../server/src/http/startHttpServer";
import { collectItems } from "../../../test/server/collectItems";
import { createInstantAiBehavior, MODEL_REPLY } from "../../../test/server/createInstantAiBehavior";

const { signal } = new AbortController();

const REQUEST_BY_STAGE = {
  transcription: (service: AiService) => service.transcribeAudio([], "en", signal),
  chat: (service: AiService) => collectItems(service.streamChatReply([], signal)),
  speech: (service: AiService) => collectItems(service.streamSpeech("Hello.", "coach", signal)),
};

let aiServer: RunningServer;

afterEach(() => aiServer.stop());

async function connectService(environment: Environment = {}, overrides?: Partial<FakeAiBehavior>) {
  const requests: AiRequest[] = [];
  const behavior = { ...createInstantAiBehavior(requests), ...overrides };
  aiServer = await startHttpServer(createFakeAiService(behavior), FREE_LOOPBACK_PORT);
  const config = loadAiConfig({ ...createFakeAiEnvironment(aiServer.url), ...environment });
  return { service: createAiService(config), requests };
}

describe.each(Object.entries(REQUEST_BY_STAGE))("the %s stage", (stageName, sendRequest) => {
  it("sends its own model and key", async () => {
    const { service, requests } = await connectService({
      [`${stageName.toUpperCase()}_API_KEY`]: "key-1",
    });

    await sendRequest(service);

    expect(requests).toMatchObject([
      { authorization: "Bearer key-1", body: { model: `fake-${stageName}` } },
    ]);
  });

  it("sends no Authorization header without a key", async () => {
    const { service, requests } = await connectService();

    await sendRequest(service);

    expect(requests).toMatchObject([{ authorization: undefined }]);
  });

  it("times out when the response stalls after its headers", async () => {
    const { service } = await connectService(
      { AI_TIMEOUT_MS: "100" },
      { selectFault: () => "stall" },
    );

    await expect(sendRequest(service)).rejects.toThrow(
      `${stageName} stage sent nothing for 100 ms`,
    );
  });

  it("does not retry an overloaded service", async () => {
    const { service, requests } = await connectService({}, { selectFault: () => "overload" });

    await expect(sendRequest(service)).rejects.toThrow(`${stageName} stage failed`);

    expect(requests).toHaveLength(1);
  });
});

it("streams the content of a chat reply, without its reasoning", async () => {
  const { service } = await connectService();

  expect((await REQUEST_BY_STAGE.chat(service)).join("")).toBe(MODEL_REPLY);
});

it.each([
  ["sergeant", "deep"],
  ["coach", "fake-voice"],
] as const)("requests WAV for %s in the voice %s", async (callerId, voice) => {
  const { service, requests } = await connectService({ SPEECH_CALLER_VOICES: "sergeant = deep" });

  await collectItems(service.streamSpeech("Up.", callerId, signal));

  expect(requests[0]?.body).toEqual({
    model: "fake-speech",
    voice,
    input: "Up.",
    response_format: "wav",
  });
});

it.each<[LocaleTag, string | undefined]>([
  ["de", "de"],
  ["zh-Hant", "zh"],
  ["wo", undefined],
])("transcribes the locale %s with the language %s", async (locale, language) => {
  const { service, requests } = await connectService({ TRANSCRIPTION_LOCALES: "de, zh-Hant" });

  await service.transcribeAudio([], locale, signal);

  expect(requests[0]?.body.language).toBe(language);
});

it("synthesizes a written line once for each caller", async () => {
  const { service, requests } = await connectService();

  for (const callerId of ["coach", "coach", "boss"] as const) {
    expect(await collectItems(service.streamCachedSpeech("Up.", callerId, signal))).toHaveLength(1);
  }

  expect(requests).toHaveLength(2);
});

it("does not cache a truncated line", async () => {
  const { service } = await connectService({}, { selectFault: () => "truncate" });
  const streamLine = () => collectItems(service.streamCachedSpeech("Up.", "coach", signal));

  await expect(streamLine()).rejects.toThrow();
  await expect(streamLine()).rejects.toThrow();
});
