import { checkDesignator, collectErrors, parseReportedNumber, THIRD_INDEXES } from '../fields';
import { createValidity, parseYearlessTime } from '../reportTime';
import type { SnowtamRunway } from '../runwayReportTypes';
import { parseNumericItems } from './numericItems';
import { readSurfaceConditions, REMARK_START, SURFACE_PATTERN } from './surfaceConditions';

const VALIDITY_HOURS = 8;
const MAX_NUMERIC_TOKENS = 9;

const ITEM_LETTER = String.raw`(?:[B-G]\)\s?)`;
const DESIGNATOR_PREFIX = String.raw`(?:C\)\s?)?(?:RWY\s?)?`;

/** Items B and C of a runway line. The alternatives let any one of items B, C and D be malformed. */
export const RUNWAY_LINE_PATTERN = [
  String.raw`\bB\)\s?\S{1,12}\sC\)\s?(?:RWY\s?)?\d\d[LCR]?\b`,
  String.raw`\b(?:B\)\s?)?\d{8}\s(?:C\)\s?)?\d\d[LCR]?(?=(?:\s[^\s/]{1,12}){1,5}/)`,
  String.raw`\b(?:B\)\s?)?(?:\d{8}(?:\s${DESIGNATOR_PREFIX}(?!RWYCC)\S{1,7})?|(?:\d\w{4,11}\s)?${DESIGNATOR_PREFIX}\d\d[LCR]?)` +
    String.raw`(?=\s${ITEM_LETTER}?\d/\d/\d\s(?:(?:E\)\s?)?\d{2,3}|${ITEM_LETTER}{0,3}${SURFACE_PATTERN})/)`,
].join('|');

const PARENTHESES_OR_ITEM_LETTERS = /(\([^()]*\))|(^|\s)(?:[B-H]\)\s?)+/g;
const PARENTHESES_OR_REMARK_LETTER = /(\([^()]*\))|[\s.][I-T]\)/g;
const ITEMS_B_AND_C = /^(?:(\w{5,12})\s)?(?:RWY\s?)?(?:(?!\d\/\d\/)(\S+)\s?)?/;
/** A token without a word, or any token in front of a numeric triple. */
const NUMERIC_TOKEN =
  /^(?:(?![^\s\d]*[A-Z]{3})[^\s.]\S*|\S*\/(?:\d|NIL)\S*|\S+(?=\s(?:NR|\d+)\/(?:NR|\d+)\/))(?:\s|$)/;
const SURFACE_WORD = /DRY|WET|ICE|SLUSH|FROST/;

/** The letter of a remark becomes a full stop. Text in parentheses, such as `(EXC TWY B)`, is unchanged. */
function removeItemLetters(line: string): string {
  return line
    .replace(PARENTHESES_OR_REMARK_LETTER, (_, parenthesizedText?: string) => parenthesizedText ?? '. ')
    .replace(PARENTHESES_OR_ITEM_LETTERS, '$1$2')
    .trim();
}

/** Reads the tokens of items D to F, which end where the words of item G begin. */
function readNumericTokens(text: string): { tokens: string[]; remainingText: string } {
  const tokens: string[] = [];
  let remainingText = text;
  while (tokens.length < MAX_NUMERIC_TOKENS) {
    const token = NUMERIC_TOKEN.exec(remainingText)?.[0];
    const isUnreportedItemG =
      tokens.length >= 3 && /^NR\/NR\/NR\b(?!\s(?:NR\/|[A-Z\s]{3,40}\/[A-Z\s]{2,40}\/))/.test(remainingText);
    if (token === undefined || SURFACE_WORD.test(token) || isUnreportedItemG) break;
    tokens.push(token.trim());
    remainingText = remainingText.slice(token.length);
  }
  return { tokens, remainingText };
}

/** Reads item H. A number that opens a remark, as in `50 PCT OF TWY A ICY`, is not a width. */
function readWidth(text: string, isItemGValid: boolean): { widthText: string | null; remarkText: string } {
  const [match, separator, widthText] = /^(\s?)(NR\b|\d[^\s.]{0,11}(?:\sM\b)?)/.exec(text) ?? [];
  if (match === undefined || widthText === undefined || widthText.includes('/'))
    return { widthText: null, remarkText: text };

  const remarkText = text.slice(match.length);
  const opensRemark = /^\s(?:PCT|PERCENT|PER|CM|MM|FT|KTS?|METERS|METRES|MIN|CLOSED|CLSD)\b|^\.\d/.test(
    remarkText,
  );
  const isInSentence = !REMARK_START.test(remarkText) && !remarkText.startsWith('\n');
  const followsItemG = isItemGValid && separator !== '\n';
  return opensRemark || (isInSentence && !followsItemG)
    ? { widthText: null, remarkText: text }
    : { widthText, remarkText };
}

/** Parses items B to H from the start of `line`, and returns the text after them as `remarkText`. */
export function parseRunwayLine(
  line: string,
  referenceTime: number,
): { runway: SnowtamRunway; remarkText: string } {
  const itemLetters = line.match(/\b[EF](?=\)\s?(?:\d|NR))/g) ?? [];
  const text = removeItemLetters(line);
  const [itemsBAndC = '', timeText = '', designator = ''] = ITEMS_B_AND_C.exec(text) ?? [];
  const numeric = readNumericTokens(text.slice(itemsBAndC.length));
  const { surfaces, remainingText } = readSurfaceConditions(numeric.remainingText);
  const { codes, coverages, depths } = parseNumericItems(numeric.tokens, {
    surfaces: surfaces.values,
    itemLetters,
  });
  const { widthText, remarkText } = readWidth(remainingText, surfaces.isValid);
  const width =
    widthText === null
      ? null
      : { rawText: widthText, isValid: /^(?:NR|(?:[1-9]\d|100)\s?M?)$/.test(widthText) };
  const observedAt = parseYearlessTime(timeText, referenceTime);

  const runway: SnowtamRunway = {
    format: 'snowtam',
    designator,
    ...createValidity(observedAt, VALIDITY_HOURS),
    widthMeters: width?.isValid ? parseReportedNumber(width.rawText) : null,
    thirds: THIRD_INDEXES.map((index) => ({
      conditionCode: codes.values[index] ?? null,
      coveragePercent: coverages?.values[index] ?? null,
      depthMm: depths?.values[index] ?? null,
      surfaceCondition: surfaces.values[index] ?? null,
    })),
    remarks: [],
    errors: collectErrors(designator, {
      B: { rawText: timeText, isValid: observedAt !== null },
      C: checkDesignator(designator),
      D: codes,
      E: coverages,
      F: depths,
      G: surfaces,
      H: width,
    }),
  };
  return { runway, remarkText };
}
