import type { z } from "zod";

import { RefusalError } from "../errors/RefusalError";

export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const fieldName = issue?.path.join(".") || "body";
  throw new RefusalError("invalidRequest", `${fieldName}: ${issue?.message}`);
}
