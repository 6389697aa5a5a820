import type { z } from "zod";

/** Describes what one storage key holds. */
export interface DocumentDefinition<T> {
  key: string;
  /** The value of a key that is not stored. */
  defaultValue: T;
  /** Stands in for a stored value that is damaged or unreadable. */
  fallbackValue: T;
  parse(data: unknown): { value: T; invalidRecords: unknown[] };
}

/** Defines a key that holds one record. */
export function defineDocument<T>(
  key: string,
  schema: z.ZodType<T>,
  defaultValue: NoInfer<T>,
  fallbackValue: NoInfer<T> = defaultValue,
): DocumentDefinition<T> {
  return {
    key,
    defaultValue,
    fallbackValue,
    parse(data) {
      const result = schema.safeParse(data);
      if (!result.success) return { value: fallbackValue, invalidRecords: [data] };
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
    fallbackValue: [],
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
