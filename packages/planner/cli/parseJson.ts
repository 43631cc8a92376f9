import type { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 3;

/** Throws a one-line error that names the first invalid fields. */
export function parseJson<T>(text: string, schema: z.ZodType<T>): T {
  // trim() also removes a byte-order mark.
  const result = schema.safeParse(JSON.parse(text.trim()));
  if (result.success) return result.data;

  const messages = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  throw new Error(messages.join('; '));
}
