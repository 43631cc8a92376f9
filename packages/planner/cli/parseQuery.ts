import { z } from 'zod';

import { OPERATORS, type RouteQuery } from '../src';
import { parseJson } from './parseJson';

// Strict, so that a misspelt option is an error and not a silently different search.
const querySchema = z.strictObject({
  fromId: z.string(),
  toId: z.string(),
  viaId: z.string().nullable().default(null),
  date: z.iso.date(),
  time: z.iso.time({ precision: -1, error: 'expected HH:mm' }),
  timeMode: z.enum(['departure', 'arrival']).default('departure'),
  modes: z
    .array(z.enum(OPERATORS))
    .min(1)
    .default([...OPERATORS]),
  icCardOnly: z.boolean().default(false),
  extraTransferMinutes: z.int().nonnegative().default(0),
});

export function parseQuery(line: string): RouteQuery {
  return { ...parseJson(line, querySchema), earliestDepAt: null };
}
