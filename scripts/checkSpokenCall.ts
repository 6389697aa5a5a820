// Passes a math test with real audio: flite speaks, the app's client streams it to the release
// server, and pocketsphinx transcribes it behind the fake AI service.
// Needs PostgreSQL, flite, pocketsphinx and pocketsphinx-en-us.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { decodePcm } from "@wakeline/common/audio/pcm";
import type { Grade } from "@wakeline/common/challenge/Challenge";

import { createFakeAiService, DEFAULT_AI_BEHAVIOR } from "../dev/backend/createFakeAiService";
import { FREE_LOOPBACK_PORT } from "../dev/backend/localEnvironment";
import { WAV_HEADER_BYTES } from "../server/src/audio/encodeWav";
import { startHttpServer } from "../server/src/http/startHttpServer";
import type { Backend } from "../src/core/platform/Backend";
import {
  buildProgress,
  createEntitledRequest,
  createNodeBackend,
} from "../test/server/callRequests";
import { createTestDatabase } from "../test/server/createTestDatabase";
import { createRoomNoise } from "../test/server/microphoneSignals";
import { openTestCall } from "../test/server/openTestCall";
import { startServerProcess } from "../test/server/startServerProcess";
import { streamMicrophone } from "../test/server/streamMicrophone";

interface SpokenReply {
  /** A flite voice that has the microphone's sample rate. */
  voice: string;
  /** A pause precedes each phrase. */
  phrases: string[];
  expectedGrade: Grade;
}

const PROGRESS = buildProgress({
  challenge: { type: "math", leftOperand: 29, operator: "+", rightOperand: 18 },
});

const REPLIES: SpokenReply[] = [
  { voice: "rms", phrases: ["forty seven"], expectedGrade: "correct" },
  { voice: "slt", phrases: ["forty", "seven"], expectedGrade: "correct" },
  { voice: "awb", phrases: ["fifty two"], expectedGrade: "incorrect" },
];

const PAUSE = createRoomNoise(400);

const NUMBER_GRAMMAR = `#JSGF V1.0;
grammar numbers;
<unit> = one | two | three | four | five | six | seven | eight | nine;
<teen> = ten | eleven | twelve | thirteen | fourteen | fifteen | sixteen | seventeen | eighteen | nineteen;
<tens> = twenty | thirty | forty | fifty | sixty | seventy | eighty | ninety;
public <number> = <unit> | <teen> | <tens> [<unit>];`;

const DECODER_OPTIONS = "-bestpath no -wip 1e-4 -remove_noise no -remove_silence no".split(" ");

const runProgram = promisify(execFile);
const workDirectory = mkdtempSync(join(tmpdir(), "wakeline-spoken-call-"));
const grammarPath = join(workDirectory, "numbers.gram");

function createWavPath(): string {
  return join(workDirectory, `${randomUUID()}.wav`);
}

async function synthesizeWav(text: string, voice = "kal16"): Promise<Buffer> {
  const path = createWavPath();
  await runProgram("flite", ["-voice", voice, "-t", text, "-o", path]);
  return readFile(path);
}

async function transcribeWav(wav: Buffer): Promise<string> {
  const path = createWavPath();
  await writeFile(path, wav);
  const options = ["-infile", path, "-jsgf", grammarPath, ...DECODER_OPTIONS];
  return (await runProgram("pocketsphinx_continuous", options)).stdout;
}

async function checkReply(backend: Backend, reply: SpokenReply): Promise<void> {
  const { voice, phrases, expectedGrade } = reply;
  const wavs = await Promise.all(phrases.map((phrase) => synthesizeWav(phrase, voice)));
  const signals = wavs.flatMap((wav) => [PAUSE, decodePcm(wav.subarray(WAV_HEADER_BYTES))]);

  const call = openTestCall(backend, await createEntitledRequest(backend, { progress: PROGRESS }));
  const question = (await call.playTurn()).at(-1);
  await streamMicrophone(call, signals);
  const { text } = await call.waitForEvent("userText");
  const { grade, isPassed } = await call.waitForEvent("testResult");
  console.log(`${question} Said "${phrases.join("... ")}", transcribed "${text}": ${grade}`);
  assert.equal(grade, expectedGrade);

  await call.playTurn();
  if (isPassed) assert.equal((await call.waitForEvent("close")).reason, "passed");
  else call.abortCall();
}

async function checkSpokenCall(databaseUrl: string): Promise<void> {
  await writeFile(grammarPath, NUMBER_GRAMMAR);
  const service = createFakeAiService({ ...DEFAULT_AI_BEHAVIOR, transcribeWav, synthesizeWav });
  const fakeAi = await startHttpServer(service, FREE_LOOPBACK_PORT);
  const server = await startServerProcess({ databaseUrl, fakeAiUrl: fakeAi.url });
  try {
    for (const reply of REPLIES) await checkReply(createNodeBackend(server.url), reply);
  } finally {
    await Promise.all([server.stop(), fakeAi.stop()]);
  }
}

process.once("exit", () => rmSync(workDirectory, { recursive: true }));
void createTestDatabase().then((database) => checkSpokenCall(database.url).finally(database.drop));
