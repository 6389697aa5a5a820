import { type RefusalCode, refusalSchema } from "@wakeline/common/protocol/refusals";
import type { z } from "zod";

import type { Backend } from "../platform/Backend";

/** `unreachable` covers a missing server URL, a network error, an abort and a foreign response. */
export type RequestFailureCode = RefusalCode | "unreachable";

type RequestResult<Body> = { isOk: true; body: Body } | { isOk: false; code: RequestFailureCode };

interface JsonRequest<Body> {
  path: string;
  body: unknown;
  responseSchema: z.ZodType<Body>;
  signal: AbortSignal;
}

/** Never rejects. */
export async function postJson<Body>(
  backend: Backend,
  { path, body, responseSchema, signal }: JsonRequest<Body>,
): Promise<RequestResult<Body>> {
  if (backend.url === null) return { isOk: false, code: "unreachable" };

  try {
    const response = await backend.fetch(backend.url.replace(/\/$/, "") + path, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
      signal,
    });
    const responseBody: unknown = await response.json();
    return response.status === 200
      ? { isOk: true, body: responseSchema.parse(responseBody) }
      : { isOk: false, code: refusalSchema.parse(responseBody).code };
  } catch {
    return { isOk: false, code: "unreachable" };
  }
}
