import type { z } from 'zod';

import { ApiError } from './ApiError';

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ApiError('invalidResponse', 'body is not JSON', { cause: error });
  }
}

export function validateBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new ApiError('invalidResponse', 'body does not match its schema', { cause: result.error });
}
