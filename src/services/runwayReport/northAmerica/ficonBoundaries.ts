import { DOMESTIC_TITLE_PATTERN, ENVELOPE_PATTERN } from '../notamEnvelope';
import { MONTH_PATTERN } from '../reportTime';

/** The keyword, with the condition codes if there are any. */
export const FICON_ANCHOR_PATTERN = String.raw`\bFICON\b(?:\s\d/\d/\d\b)?`;

const SUBJECT_KEYWORD = '(?:RWY|TWYS?|TXL|APRONS?|APN|RAMP|HELIPAD)(?![A-Z])';
/** A runway after one of these words only locates a taxiway or apron. */
const CONNECTIVE = '(?:AND|BTN|FOR|END|ADJ|OF|FM|TO|AT)';
export const LOCATION_PATTERN = String.raw`(?!${SUBJECT_KEYWORD}|(?:${CONNECTIVE}|WET|DRY|ICE|WID|ALL|THE|SNOW|GOOD|POOR|\d+)\s)[A-Z\d]{3,4}\s`;

/** The subject of a FICON, such as `TWY E BTN TWY B AND RWY 16L/34R`, cannot extend back past these. */
const THROUGH_LAST_SEPARATOR = new RegExp(
  String.raw`^[\s\S]*(?:${DOMESTIC_TITLE_PATTERN}|\bE\)|\d{10}(?:EST)?|\b(?:CLSD|U/S|CANCELL?ED)\b` +
    String.raw`|[.):](?=\s?(?:${LOCATION_PATTERN})?${SUBJECT_KEYWORD}))\s?`,
);
const ENVELOPE = new RegExp(`(?:${ENVELOPE_PATTERN})?(?:${DOMESTIC_TITLE_PATTERN})?$`);
const SUBJECT_START = new RegExp(String.raw`\b(?:${CONNECTIVE}\s)?${SUBJECT_KEYWORD}`);
const TRAILING_LOCATION = new RegExp(String.raw`(?:^|\n)(${LOCATION_PATTERN})$`);
const RUNWAY_ON_OWN_LINE = new RegExp(
  String.raw`\s(?!${CONNECTIVE}\n)\S+\n((?:${LOCATION_PATTERN})?RWY\s?\S+\s)$`,
);

const TIME = String.raw`(?:\d{10}|\d\d\s${MONTH_PATTERN}\s\d\d:\d\d\s\d{4})`;
/** Captures the end of the validity. */
export const VALIDITY_PATTERN = String.raw`${TIME}\s?(?:-|UNTIL)\s?(${TIME})(?:EST|\sESTIMATED)?\.?`;
const END_WITHOUT_OBSERVATION = new RegExp(String.raw`\bCANCELL?ED\b|${VALIDITY_PATTERN}`);

/** Observation time, unmonitored period and validity, which close a FICON. A cancellation may truncate them. */
export const FICON_TIMES = new RegExp(
  String.raw`\b(?:OBS|OBSERVED)\sAT\s(\d\w*)\.?` +
    String.raw`(?:\s(?:COND|CONDITIONS)\sNOT\s(?:MNT|MONITORED)\s(\d{10}\s?-\s?\d{10})\.?)?` +
    String.raw`(?:\s${VALIDITY_PATTERN})?(?:(?:\sC[\w\s-]{0,34}?)?\sCANCELL?ED)?`,
);

/** Returns the envelope, location and subject at the end of `precedingText`; null without a subject. */
export function findFiconHeader(precedingText: string, anchorText: string): string | null {
  const sentenceStart = THROUGH_LAST_SEPARATOR.exec(precedingText)?.[0].length ?? 0;
  const sentence = precedingText.slice(sentenceStart);
  // Only a runway has condition codes, so earlier lines of the sentence belong to another NOTAM.
  const runwaySubject = anchorText.includes('/') && RUNWAY_ON_OWN_LINE.exec(sentence)?.[1];
  if (runwaySubject) return runwaySubject;

  const envelope = ENVELOPE.exec(precedingText.slice(0, sentenceStart))?.[0] ?? '';
  if (envelope !== '' && sentence !== '') return envelope + sentence;

  const subjectStart = sentence.search(SUBJECT_START);
  if (subjectStart === -1) return null;
  const location = TRAILING_LOCATION.exec(sentence.slice(0, subjectStart))?.[1] ?? '';
  return location + sentence.slice(subjectStart);
}

/** Returns the offset in `text` after the closing times of a FICON, or after the word that cancels it. */
export function findFiconEnd(text: string): number {
  const match = FICON_TIMES.exec(text) ?? END_WITHOUT_OBSERVATION.exec(text);
  return match ? match.index + match[0].length : text.length;
}
