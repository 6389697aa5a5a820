import { z } from "zod";

import { epochMsSchema } from "./primitives";

/** Created when onboarding ends. It survives "erase all local data". */
export const installationSchema = z.object({
  installId: z.string().min(1),
  trialStartedAt: epochMsSchema,
});

export type Installation = z.infer<typeof installationSchema>;
