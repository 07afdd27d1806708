import { normalizeText } from './normalizeText';
import { decodeFicon } from './northAmerica/decodeFicon';
import { decodeRsc } from './northAmerica/decodeRsc';
import type { DecodeResult, Message, RunwayReport } from './runwayReportTypes';
import { decodeLegacySnowtam, isLegacySnowtam } from './snowtam/decodeLegacySnowtam';
import { decodeSnowtam } from './snowtam/decodeSnowtam';
import { splitMessages } from './splitMessages';

export const MAX_INPUT_LENGTH = 200_000;

function decodeMessage(message: Message, now: number): RunwayReport {
  switch (message.family) {
    case 'ficon':
      return decodeFicon(message);
    case 'rsc':
      return decodeRsc(message, now);
    case 'snowtam':
      return isLegacySnowtam(message) ? decodeLegacySnowtam(message, now) : decodeSnowtam(message, now);
  }
}

/** A cancellation quotes the withdrawn report, often truncated. Those conditions no longer apply. */
function removeCancelledConditions(report: RunwayReport): RunwayReport {
  if (report.status !== 'cancellation') return report;
  return { ...report, runways: [], remarks: [], errors: [], observedAt: null, expiresAt: null };
}

/**
 * Finds and decodes every runway condition report in `rawText`. Never throws: an unreadable field is null
 * and listed in its report's `errors`. `now` supplies the year of a report that states none.
 */
export function decodeRunwayReports(rawText: string, now: Date): DecodeResult {
  if (rawText.length > MAX_INPUT_LENGTH) return { reports: [], otherText: [], isTooLong: true };

  const { messages, otherText } = splitMessages(normalizeText(rawText));
  const reports = messages.map((message) => removeCancelledConditions(decodeMessage(message, now.getTime())));
  return { reports, otherText, isTooLong: false };
}
