import type { Visibility, VisibilityUnit } from '../dataset/vocabulary';

export type VisibilityError = 'notANumber' | 'looksLikeMetres' | 'looksLikeMiles';

type ParsedVisibility =
  { kind: 'empty' } | { kind: 'valid'; visibility: Visibility } | { kind: 'invalid'; error: VisibilityError };

/** The METAR code for 10 km or more, which CAVOK implies. */
export const MAX_REPORTED_METRES = 9999;
/** The lowest non-zero visibility that is reported in metres. */
const MIN_REPORTED_METRES = 50;

const AMOUNT_AND_UNIT_PATTERN = /^(.*?) ?(SM|MI|MILES?|KM|M|METRES?|METERS?)?$/;
/** "More than" any amount, or "less than" an amount that is already in the lowest row of the visibility table. */
const LIMIT_PREFIX_PATTERN = /^(?:[P>≥] ?|[M<≤] ?(?=1\/(?:4|8|16)|00\d\d))/;
const DECIMAL_PATTERN = /^(?:\d+[.,]?|\d*[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
const GROUPED_THOUSANDS_PATTERN = /^([1-9]\d?)[ .,'](\d\d0|999)$/;

function normalizeText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/ ?[/⁄] ?/g, '/')
    .trim()
    .toUpperCase();
}

/** Returns null for an improper fraction: "11/2" is "1 1/2" without its space more often than 5.5. */
function parseAmount(amountText: string): number | null {
  if (DECIMAL_PATTERN.test(amountText)) return Number(amountText.replace(',', '.'));

  const [, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(amountText) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? Number(whole) + fraction : null;
}

function createValidResult(value: number, unit: VisibilityUnit): ParsedVisibility {
  return { kind: 'valid', visibility: { value, unit } };
}

/**
 * Parses "1 1/2", "1.5", "1,5", "¾", "9999", "1,200 m", "2 km", "M1/4SM" and "CAVOK". A unit in `text` overrides
 * `selectedUnit`. An amount that is implausible in `selectedUnit` is an error: 800 read as miles is very light snow.
 */
export function parseVisibility(text: string, selectedUnit: VisibilityUnit): ParsedVisibility {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { kind: 'empty' };
  if (normalizedText === 'CAVOK') return createValidResult(MAX_REPORTED_METRES, 'm');

  const [, amountText = '', unitText = ''] =
    AMOUNT_AND_UNIT_PATTERN.exec(normalizedText.replace(LIMIT_PREFIX_PATTERN, '')) ?? [];
  const isMiles = unitText === 'SM' || unitText.startsWith('MI');
  const isKilometres = unitText === 'KM';
  const amount = parseAmount(
    isMiles || isKilometres ? amountText : amountText.replace(GROUPED_THOUSANDS_PATTERN, '$1$2'),
  );

  if (amount === null) return { kind: 'invalid', error: 'notANumber' };
  if (isMiles) return createValidResult(amount, 'SM');
  if (isKilometres) return createValidResult(Math.round(amount * 1000), 'm');
  if (unitText === '' && selectedUnit === 'SM') {
    return amount < MIN_REPORTED_METRES
      ? createValidResult(amount, 'SM')
      : { kind: 'invalid', error: 'looksLikeMetres' };
  }
  return amount === 0 || amount >= MIN_REPORTED_METRES
    ? createValidResult(amount, 'm')
    : { kind: 'invalid', error: 'looksLikeMiles' };
}
