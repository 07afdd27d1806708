import { joinLines } from '../normalizeText';
import { decodeRemarks } from '../remarks/decodeRemarks';
import { attachNotices } from '../remarks/runwayNotices';
import { getNewestValidity } from '../reportTime';
import type { FieldError, Message, SnowtamReport } from '../runwayReportTypes';
import { parseRunwayLine } from './runwayLine';
import { parseSnowtamHeader } from './snowtamHeader';

const LAST_WORD = /\s[A-Z]{4}\s$/;

/** Decodes a SNOWTAM in the Global Reporting Format. */
export function decodeSnowtam({ header, body, lineStarts, rawText }: Message, now: number): SnowtamReport {
  const { referenceTime, errors, ...identity } = parseSnowtamHeader(header, now);
  const lines = lineStarts
    .map((start, index) => body.slice(start, lineStarts[index + 1]))
    .map((line) => line.replace(LAST_WORD, (word) => (word.trim() === identity.aerodrome ? '' : word))) // Item A may repeat.
    .map((line) => parseRunwayLine(line, referenceTime));
  const runways = lines.map(({ runway }) => runway);
  const remarks = lines.flatMap(({ remarkText }) => decodeRemarks(remarkText));
  // Text between runway lines that is not a sentence may be the malformed item A of another aerodrome.
  const interruptions = lines.slice(0, -1).flatMap(({ remarkText }): FieldError[] => {
    const trailingText = joinLines(remarkText.slice(remarkText.lastIndexOf('.') + 1));
    return /\w/.test(trailingText) ? [{ field: 'A', rawText: trailingText }] : [];
  });

  return {
    format: 'snowtam',
    ...identity,
    ...getNewestValidity(runways),
    ...attachNotices(runways, remarks),
    errors: [...errors, ...interruptions, ...runways.flatMap((runway) => runway.errors)],
    rawText,
  };
}
