import { parseTriple, type Triple } from '../fields';
import { expandFreeText } from '../remarks/expandFreeText';
import { formatReportTime, parseYearlessTime } from '../reportTime';
import type { Remark, RemarkKind } from '../runwayReportTypes';

/** Item F, indexed by digit (ICAO Annex 15, 13th edition, Appendix 2). `NIL` takes index 0. */
const DEPOSITS = [
  'clear and dry',
  'damp',
  'wet',
  'rime or frost',
  'dry snow',
  'wet snow',
  'slush',
  'ice',
  'compacted snow',
  'frozen ruts',
];

const FRICTION_ESTIMATES: Record<string, string> = {
  1: 'poor',
  2: 'medium to poor',
  3: 'medium',
  4: 'medium to good',
  5: 'good',
  9: 'unreliable',
};

const REMARK_ITEMS: Record<string, { label: string; kind: RemarkKind }> = {
  D: { label: 'Cleared length in metres', kind: 'shortened' },
  E: { label: 'Cleared width in metres, and its side', kind: 'freeText' },
  J: { label: 'Snowbanks (height in cm / metres from the edge, and side)', kind: 'snowbank' },
  K: { label: 'Runway lights obscured', kind: 'caution' },
  L: { label: 'Further clearing planned (length / width in metres)', kind: 'treatment' },
  M: { label: 'Clearing expected to end (UTC)', kind: 'schedule' },
  N: { label: 'Taxiways', kind: 'freeText' },
  P: { label: 'Taxiway snowbanks', kind: 'snowbank' },
  R: { label: 'Aprons', kind: 'freeText' },
  S: { label: 'Next observation', kind: 'schedule' },
};

function getDeposits(digits: string): string[] {
  return [...digits.replace('NIL', '0').replace(/\D/g, '')].flatMap((digit) => DEPOSITS[Number(digit)] ?? []);
}

export function parseDeposits(text: string): Triple<string[]> {
  return parseTriple(text === 'NIL' ? 'NIL/NIL/NIL' : text, /^(?:NIL|[1-9]{1,5})$/, getDeposits);
}

/** Parses item H: per third a one-digit estimate or a two-digit coefficient, then an optional device. */
export function parseFriction(text: string): Triple<string> {
  return parseTriple(text, /^(?:XX|[1-59]|\d\d)(?: ?[A-Z]{3})?$/, (part) => {
    const digits = part.replace(/\D/g, '');
    return digits.length === 2 ? `0.${part}` : (FRICTION_ESTIMATES[digits] ?? null);
  });
}

/** Spells out the item letters that some states repeat inside item T, as in `ALL APN F)47 H)2`. */
export function expandNestedItems(text: string): string {
  return text
    .replace(/\bF\) ?(NIL|[1-9]{1,5})(?![\d/])/g, (_, digits: string) => getDeposits(digits).join(' over '))
    .replace(/ G\) ?(\d{1,3})(?![\d/])/g, ', DEPTH $1MM')
    .replace(/ H\) ?([1-59](?:\/[1-59]){0,2})(?![\d/])/g, (_, digits: string) => {
      const estimates = digits.split('/').map((digit) => FRICTION_ESTIMATES[digit]);
      return `, FRICTION ${estimates.join(', ')}.`;
    })
    .toUpperCase();
}

function describeValue(letter: string, text: string, referenceTime: number): string {
  const time = letter === 'S' ? parseYearlessTime(text, referenceTime) : null;
  if (time !== null) return formatReportTime(time);
  if (letter !== 'N' && letter !== 'R') return expandFreeText(text);
  if (text === 'NO') return 'none usable';
  if (/^(?:NIL|[1-9,]{1,9})$/.test(text)) return getDeposits(text).join(' over ');
  return expandFreeText(text);
}

/** Describes an item that has no value per runway third. */
export function describeLegacyItem(letter: string, text: string, referenceTime: number): Remark {
  const { label, kind } = REMARK_ITEMS[letter] ?? { label: `Item ${letter}`, kind: 'freeText' };
  return {
    kind,
    text: `${label}: ${describeValue(letter, text, referenceTime)}`,
    rawText: `${letter}) ${text}`,
  };
}
