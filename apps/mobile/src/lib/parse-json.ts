import type { z } from "zod";

/** Null for text that is missing, damaged or of another shape. */
export function parseJson<Value>(shape: z.ZodType<Value>, json: string | null): Value | null {
  try {
    return json === null ? null : shape.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
