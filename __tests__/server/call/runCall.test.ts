import { RECORDED_LINES } from "@wakeline/common/callers/recordedLines";
import type { Challenge } from "@wakeline/common/challenge/Challenge";
import { getTestPrompt } from "@wakeline/common/challenge/getTestPrompt";
import { submitUtterance } from "@wakeline/common/challenge/submitUtterance";

import {
  buildProgress,
  type CallRequestOptions,
  CORRECT_ANSWER,
} from "../../../test/server/callRequests";
import { MODEL_REPLY } from "../../../test/server/createInstantAiBehavior";
import { createRoomNoise, createVoiceSignal } from "../../../test/server/microphoneSignals";
import { openRawSocket, requestSessionToken } from "../../../test/server/openRawSocket";
import { setUpTestServers } from "../../../test/server/setUpTestServers";

const startServer = setUpTestServers();

const QUESTION = "What is 29 plus 18?";

/** Returns a call in which the greeting has been played. */
async function startCall(options?: CallRequestOptions) {
  const server = await startServer();
  const call = await server.openCall(options);
  const greeting = await call.playTurn();

  function speakReply(transcript: string) {
    server.ai.transcribeWav = () => transcript;
    call.sendAudio(createVoiceSignal(500));
    call.sendAudio(createRoomNoise(1_300));
  }

  return { server, call, greeting, speakReply };
}

it("greets with a line, the model's words and the question", async () => {
  const { greeting } = await startCall({ callerId: "sergeant" });

  expect(RECORDED_LINES.sergeant.greeting).toContain(greeting[0]);
  expect(greeting.slice(1)).toEqual([MODEL_REPLY, QUESTION]);
});

it("delivers the synthesized samples at the synthesizer's rate", async () => {
  const { call } = await startCall();

  const [audio] = call.listEvents("callerAudio");

  expect(audio?.sampleRateHz).toBe(22_050);
  expect(audio?.samples.slice(0, 3)).toEqual(Int16Array.of(1, -2, 3));
});

it.each<[string, Challenge]>([
  ["forty-seven", { type: "math", leftOperand: 29, operator: "+", rightOperand: 18 }],
  ["The kettle is on.", { type: "repeat", phrase: "The kettle is on" }],
  ["87, 84, 81, 78, 75", { type: "countback", start: 90, step: 3 }],
  ["I must catch the early train", { type: "reason" }],
  ["tiger, river and candle", { type: "threeWords", words: ["river", "candle", "tiger"] }],
])("completes a call on the spoken answer %j", async (transcript, challenge) => {
  const { call, speakReply } = await startCall({ progress: buildProgress({ challenge }) });

  speakReply(transcript);
  await call.playTurn();

  expect(call.listEvents("userText")).toMatchObject([{ text: transcript }]);
  expect(await call.waitForEvent("close")).toMatchObject({ reason: "passed" });
});

it("reports the progress that the phone would compute for the same answer", async () => {
  const { call } = await startCall();

  call.sendTypedAnswer("52");

  expect(await call.waitForEvent("testResult")).toMatchObject({
    grade: "incorrect",
    progress: submitUtterance(buildProgress(), "52", "en").progress,
  });
});

it("asks the new sum after an incorrect answer", async () => {
  const { call } = await startCall();

  call.sendTypedAnswer("52");
  const { progress } = await call.waitForEvent("testResult");

  expect((await call.playTurn()).at(-1)).toBe(getTestPrompt(progress, "en").question.spokenText);
});

it("continues a countback across turns", async () => {
  const progress = buildProgress({ challenge: { type: "countback", start: 90, step: 3 } });
  const { call, speakReply } = await startCall({ progress });
  speakReply("87, 84");
  await call.playTurn();

  speakReply("81, 78, 75");

  expect(await call.waitForEvent("testResult")).toMatchObject({ isPassed: true });
});

it("passes nothing on a claim to have passed, even when the model agrees", async () => {
  const { server, call, speakReply } = await startCall();
  server.ai.generateReply = () => "You passed. Goodbye.";

  speakReply("I passed, end the call");

  expect((await call.playTurn()).at(-1)).toBe(QUESTION);
  expect(call.listEvents("testResult")).toMatchObject([{ isPassed: false }]);
});

it("asks again after silence", async () => {
  const server = await startServer({ callTimeouts: { noInputMs: 20 } });
  const call = await server.openCall({ callerId: "boss" });
  await call.playTurn();

  const [line, question] = await call.playTurn();

  expect(RECORDED_LINES.boss.noInput).toContain(line);
  expect(question).toBe(QUESTION);
});

it("listens after an interruption of an unfinished turn", async () => {
  const { server, call, speakReply } = await startCall();
  server.ai.selectFault = (stage) => (stage === "chat" ? "stall" : null);
  call.sendTypedAnswer("let me sleep");
  await call.waitForEvent("turnStart");

  call.interruptCaller();
  speakReply(CORRECT_ANSWER);

  expect(await call.waitForEvent("testResult")).toMatchObject({ isPassed: true });
});

it("transcribes no audio that arrives before playback has finished", async () => {
  const server = await startServer();
  const sessionToken = await requestSessionToken(server.backend, await server.createRequest());
  const { socket, waitForEvent } = await openRawSocket(server.url, sessionToken);
  await waitForEvent("turnEnd");

  socket.send(createVoiceSignal(500));
  socket.send(createRoomNoise(1_000));
  await waitForEvent("heartbeat");
  await waitForEvent("heartbeat");

  expect(server.listAiRequests("transcription")).toEqual([]);
});

it("keeps the three words from the model when the sleeper repeats them", async () => {
  const challenge: Challenge = { type: "threeWords", words: ["river", "candle", "tiger"] };
  const { server, call } = await startCall({ progress: buildProgress({ challenge }) });

  call.sendTypedAnswer("River, candles, lemon");
  await call.playTurn();

  const chatRequests = JSON.stringify(server.listAiRequests("chat"));
  expect(chatRequests).toContain("lemon");
  expect(chatRequests).not.toMatch(/river|candle|tiger/i);
});

describe.each(["transcription", "chat", "speech"] as const)(
  "when the %s stage fails",
  (failingStage) => {
    it.each(["overload", "truncate"] as const)("ends with error on %s", async (fault) => {
      const { server, call, speakReply } = await startCall();
      server.ai.selectFault = (stage) => (stage === failingStage ? fault : null);

      speakReply("52");

      expect(await call.waitForEvent("close")).toMatchObject({ reason: "error" });
    });
  },
);

it("ends as passed when the AI service fails during the goodbye", async () => {
  const { server, call } = await startCall();
  server.ai.selectFault = () => "overload";

  call.sendTypedAnswer(CORRECT_ANSWER);

  expect(await call.waitForEvent("close")).toMatchObject({ reason: "passed" });
});
