import { z } from "zod";

export type Environment = Record<string, string | undefined>;

/** Returns a schema for a comma-separated list of `itemSchema`. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .string()
    .transform((list): unknown => list.split(",").map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

/** Treats an empty variable as unset. The error names every invalid variable, and no value. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: Environment,
): Values {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries), {
    error: (issue) => (issue.input === undefined ? "must be set" : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(`Invalid configuration. ${problems.join("; ")}`);
}

/** Returns whether any variable whose name starts with `prefix` has a value. */
export function hasVariableWithPrefix(environment: Environment, prefix: string): boolean {
  return Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
}
