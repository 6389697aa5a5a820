import OpenAI from "openai";

import type { StageConfig } from "../config/loadAiConfig";

/** Sets every option that the client would otherwise read from an OPENAI_* variable. */
export function createStageClient({ url, apiKey }: StageConfig): OpenAI {
  return new OpenAI({
    baseURL: url,
    // The client requires a key even for a server that has none. A null header is not sent.
    apiKey: apiKey ?? "unused",
    defaultHeaders: apiKey ? {} : { Authorization: null },
    adminAPIKey: null,
    organization: null,
    project: null,
    maxRetries: 0,
    // The client would log the content of a malformed chunk.
    logLevel: "off",
  });
}
