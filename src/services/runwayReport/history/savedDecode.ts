import { z } from 'zod';

import type { StoredCollection } from '../../storage/storedCollection';

const summarySchema = z.object({
  title: z.string(),
  description: z.string(),
  observedAt: z.number().nullable(),
  expiresAt: z.number().nullable(),
  lowestCode: z.literal([0, 1, 2, 3, 4, 5, 6]).nullable(),
  hasErrors: z.boolean(),
});

/** `rawText` is decoded again when it is opened. `summary` lets the list render without decoding. */
const savedDecodeSchema = z.object({
  id: z.string(),
  rawText: z.string(),
  savedAt: z.number(),
  summary: summarySchema,
});

export type SavedDecode = z.infer<typeof savedDecodeSchema>;

export const SAVED_DECODES: StoredCollection<SavedDecode> = {
  keyPrefix: 'decodes/',
  label: 'saved decodes',
  schema: savedDecodeSchema,
};
