import { z } from "zod";

import { AiServiceError } from "./AiServiceError";
import { RefusalError } from "./RefusalError";

const MAX_CAUSE_DEPTH = 4;

const identifierSchema = z.union([z.string(), z.number()]).optional().catch(undefined);

const errorSchema = z.object({
  name: z.string(),
  message: z.string(),
  stack: z.string().default(""),
  code: identifierSchema,
  status: identifierSchema,
  cause: z.unknown().optional(),
});

/**
 * Returns the fields of `error` that are safe to log. A library's message is left out, because it
 * can quote a request, and so a name, transcript or token.
 */
export function describeError(error: unknown, depth = 0): object | undefined {
  const { data } = errorSchema.safeParse(error);
  if (!data || depth > MAX_CAUSE_DEPTH) return undefined;

  const { name, message, stack, code, status } = data;
  const cause = describeError(data.cause, depth + 1);
  if (error instanceof RefusalError || error instanceof AiServiceError) {
    return { name, message, code, cause };
  }
  const frames = stack.replace(message, "").match(/(?<=^ +at ).+/gm);
  return { name, code, status, frames, cause };
}
