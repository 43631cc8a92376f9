import { z } from 'zod';

/** How one kind of value is kept in storage. Changing `schema` needs a new `formatVersion`. */
export interface StoredFormat<Value> {
  name: string;
  formatVersion: number;
  schema: z.ZodType<Value>;
}

const envelopeSchema = z.object({ formatVersion: z.number(), data: z.unknown() });

export function encodeValue<Value>({ formatVersion }: StoredFormat<Value>, data: Value): string {
  return JSON.stringify({ formatVersion, data });
}

/** Returns undefined when `text` is damaged or has another format version. */
export function decodeValue<Value>(format: StoredFormat<Value>, text: string): Value | undefined {
  try {
    const { formatVersion, data } = envelopeSchema.parse(JSON.parse(text));
    return formatVersion === format.formatVersion ? format.schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
}
