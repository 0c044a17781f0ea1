import type { z } from 'zod/v3';

export type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

/** Null if the text is not JSON, or does not fit the schema. */
export const parseJson = <T>(text: string, schema: Schema<T>): T | null => {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
};
