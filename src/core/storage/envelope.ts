import { z } from "zod";

import type { DocumentDefinition } from "./documents";

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export function serializeDocument(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Throws for an unknown version: such data is not corrupt, and must stay as it is. */
export function deserializeDocument<T>(
  document: DocumentDefinition<T>,
  text: string,
): { value: T; invalidRecords: unknown[] } {
  const envelope = parseEnvelope(text);
  if (envelope === null) return { value: document.fallbackValue, invalidRecords: [text] };
  if (envelope.version !== FORMAT_VERSION) {
    throw new RangeError(
      `version of key "${document.key}" must be ${FORMAT_VERSION}, received ${envelope.version}`,
    );
  }
  return document.parse(envelope.data);
}
