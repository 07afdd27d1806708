import { lruMemoize } from '@reduxjs/toolkit';

import { decodeRunwayReports } from '../decodeRunwayReports';

/**
 * Decodes against `savedAt`, so that a report keeps its year however late it is opened. The last result is
 * cached, so that saving and then showing a briefing decodes it once.
 */
export const getDecodeResult = lruMemoize((rawText: string, savedAt: number) =>
  decodeRunwayReports(rawText, new Date(savedAt)),
);
