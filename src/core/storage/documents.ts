import type { z } from "zod";

/** Describes what one storage key holds. */
export interface DocumentDefinition<T> {
  key: string;
  defaultValue: T;
  parse(data: unknown): { value: T; invalidRecords: unknown[] };
}

/** Defines a key that holds one record. */
export function defineDocument<T>(
  key: string,
  schema: z.ZodType<T>,
  defaultValue: NoInfer<T>,
): DocumentDefinition<T> {
  return {
    key,
    defaultValue,
    parse(data) {
      const result = schema.safeParse(data);
      if (!result.success) return { value: defaultValue, invalidRecords: [data] };
      return { value: result.data, invalidRecords: [] };
    },
  };
}

/** Defines a key that holds a list of records, each validated independently. */
export function defineCollection<T>(
  key: string,
  recordSchema: z.ZodType<T>,
): DocumentDefinition<T[]> {
  return {
    key,
    defaultValue: [],
    parse(data) {
      if (!Array.isArray(data)) return { value: [], invalidRecords: [data] };

      const value: T[] = [];
      const invalidRecords: unknown[] = [];
      for (const record of data) {
        const result = recordSchema.safeParse(record);
        if (result.success) value.push(result.data);
        else invalidRecords.push(record);
      }
      return { value, invalidRecords };
    },
  };
}
