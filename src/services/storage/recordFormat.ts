import { z } from 'zod';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Throws when `text` is not JSON, has another format version, or does not match `schema`. */
export function parseRecord<Data>(text: string, schema: z.ZodType<Data>): Data {
  return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
}
