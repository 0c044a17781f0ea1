import { z } from 'zod/v3';

export type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

/** For long lists of plain values, where a schema for each item would take most of the reading time. */
export const listOf = <T>(isItem: (item: unknown) => item is T): Schema<T[]> =>
  z.custom<T[]>((list) => Array.isArray(list) && list.every(isItem));

/** Null if the text is not JSON, or does not fit the schema. */
export const parseJson = <T>(text: string, schema: Schema<T>): T | null => {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
};
