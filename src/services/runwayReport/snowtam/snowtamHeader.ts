import { joinLines } from '../normalizeText';
import { ENVELOPE_PATTERN, parseNotamEnvelope, TRANSPORT_PATTERN } from '../notamEnvelope';
import { MONTH_PATTERN, parseDateWithMonthName } from '../reportTime';
import type { SnowtamReport } from '../runwayReportTypes';
import { resemblesContaminant } from './surfaceConditions';

/** Four-letter words of report texts, which look like location indicators. */
const RESERVED_WORDS =
  'SNOW|POOR|GOOD|SAND|BANK|CLSD|AVBL|ONLY|AREA|EDGE|FROM|TIME|DATE|TILL|NEXT|THIN|TWYS|RWYS|APNS|KFOR|NAFO|NAAC|UREA';
export const AERODROME_PATTERN = String.raw`\b(?!${RESERVED_WORDS})[A-Z]{4}\b`;

const HEADING_PATTERN = String.raw`\bSW[A-Z]{2}\s?(\d{4})\s([A-Z]{4})\s\d{8}\s?(?:\(?COR\)?\s?)?`;
/** The keyword and what follows it, which may be a serial number, a date and an item A in any state. */
const TITLE_PATTERN = String.raw`\(?\bSNOWTAM(?:(?!SNOWTAM)[^.]){0,70}`;
const ITEM_A_PATTERN = String.raw`\(?(?:\bCOR\s)?(?:\bA\)\s?\S{1,8}|${AERODROME_PATTERN}:?)\s`;
const HEADER = new RegExp(
  `(?:${TRANSPORT_PATTERN})?(?:${ENVELOPE_PATTERN})?(?:${HEADING_PATTERN})?(?:${TITLE_PATTERN}|${ITEM_A_PATTERN})?$`,
);

const HEADING = new RegExp(HEADING_PATTERN);
const AERODROMES = new RegExp(AERODROME_PATTERN, 'g');
const BULLETIN_DATE = new RegExp(String.raw`(\d\d\s${MONTH_PATTERN}\s\d{4}\s\d\d:\d\d)(?:\sFROM:)?`);
const BEFORE_ITEM_A = new RegExp(
  String.raw`^[\s\S]*(?:SNOWTAM(?:\s?(?:NR\s)?\d{1,4}\b)?|${HEADING_PATTERN}|\bE\)|${TRANSPORT_PATTERN})`,
);
const INCOMPLETE_SURFACE = /(?:[/-]|\b(?:OF|COMPACTED|STANDING|SLIPPERY))\s?$/;
const UNFINISHED_REMARK = /^\s\d\/\d\/\d\s[\s\S]*\s(?!(?:SNOW|ICE|WET|WATER|RUNWAY) )[A-Z]+ $/;

/** Returns the suffix of `precedingText` that introduces a SNOWTAM; empty if there is none. */
export function findSnowtamHeader(precedingText: string): string {
  const header = HEADER.exec(precedingText)?.[0] ?? '';
  if (!/^[A-Z]{4}\s$/.test(header)) return header;

  // A lone word may instead be the end of the previous runway line (`DRY SONW`) or of its remark.
  const textBeforeWord = precedingText.slice(0, -header.length);
  const isContaminant = /\b(?:DRY|WET)\s$/.test(textBeforeWord) && resemblesContaminant(header.trim());
  const endsRemark = header.endsWith('\n') && UNFINISHED_REMARK.test(textBeforeWord);
  return isContaminant || endsRemark || INCOMPLETE_SURFACE.test(textBeforeWord) ? '' : header;
}

interface SnowtamHeader extends Pick<
  SnowtamReport,
  'aerodrome' | 'serialNumber' | 'replacedSerialNumber' | 'status' | 'errors'
> {
  /** The time that supplies the year of the observations. */
  referenceTime: number;
}

export function parseSnowtamHeader(header: string, now: number): SnowtamHeader {
  const envelope = parseNotamEnvelope(header);
  const [, headingSerialNumber, headingAerodrome] = HEADING.exec(header) ?? [];
  const itemA = joinLines(
    header
      .replace(BULLETIN_DATE, '')
      .replace(BEFORE_ITEM_A, '')
      .replace(/\bCOR\b|\bA\)|[()]/g, ''),
  );
  const [itemAerodrome, ...otherCandidates] = new Set(itemA.match(AERODROMES));
  const outerAerodrome = headingAerodrome ?? envelope.aerodrome;
  const aerodrome = itemAerodrome && otherCandidates.length === 0 ? itemAerodrome : outerAerodrome;
  const isItemAValid =
    aerodrome !== null && (itemA === '' || itemAerodrome === (outerAerodrome ?? aerodrome));

  return {
    aerodrome,
    serialNumber:
      /SNOWTAM\s?(?:NR\s)?(\d{3,4})\b/.exec(header)?.[1] ?? headingSerialNumber ?? envelope.serialNumber,
    replacedSerialNumber: envelope.replacedSerialNumber,
    status: envelope.status === 'issued' && /\bCOR\b/.test(header) ? 'correction' : envelope.status,
    errors: isItemAValid ? [] : [{ field: 'A', rawText: itemA }],
    referenceTime: envelope.startsAt ?? parseDateWithMonthName(BULLETIN_DATE.exec(header)?.[1] ?? '') ?? now,
  };
}
