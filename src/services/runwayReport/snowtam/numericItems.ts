import type { ConditionCode } from '../brakingAction';
import { parseConditionCodes, parseReportedNumber, parseTriple, type Triple } from '../fields';

/** Items E and F are conditional; null means omitted. */
interface ConditionalItems {
  coverages: Triple<number> | null;
  depths: Triple<number> | null;
}

interface LineContext {
  surfaces: (string | null)[];
  /** The item letters that precede a value in the runway line. */
  itemLetters: string[];
}

const parseCoverages = (text: string): Triple<number> =>
  parseTriple(text, /^(?:NR|(?:25|50|75|100)%?)$/, parseReportedNumber);
const parseDepths = (text: string): Triple<number> =>
  parseTriple(text, /^(?:NR|\d{1,3}(?:MM)?)$/, parseReportedNumber);
const hasDepth = (surface?: string | null): boolean =>
  /^(?:DRY SNOW|WET SNOW|SLUSH|STANDING|WATER)/.test(surface ?? '');

/** Decides whether the only triple between items D and G is item E or item F. Flags E if it can be both. */
function parseSingleTriple(text: string, { surfaces, itemLetters }: LineContext): ConditionalItems {
  const coverages = parseCoverages(text);
  const depths = parseDepths(text);
  if (itemLetters.includes('E')) return { coverages, depths: null };

  const hasNoPercentage = coverages.values.every((value) => value === null) && /[1-9]\b/.test(text);
  if (itemLetters.includes('F') || (depths.isValid && hasNoPercentage)) return { coverages: null, depths };

  const isAmbiguous =
    /\d/.test(text) &&
    depths.values.every((value, index) => value === null || (value < 100 && hasDepth(surfaces[index])));
  return { coverages: isAmbiguous ? { rawText: text, isValid: false, values: [] } : coverages, depths: null };
}

function parseConditionalItems(tokens: string[], context: LineContext): ConditionalItems {
  const [firstToken] = tokens;
  if (firstToken === undefined) return { coverages: null, depths: null };
  if (tokens.length === 1) return parseSingleTriple(firstToken, context);

  const depthIndex = parseCoverages(firstToken).isValid ? 1 : tokens.length - 1;
  return {
    coverages: parseCoverages(tokens.slice(0, depthIndex).join(' ')),
    depths: parseDepths(tokens.slice(depthIndex).join(' ')),
  };
}

/** Returns how many tokens item D occupies: none if it is missing, several if it is written `5 5 5`. */
function countCodeTokens(tokens: string[]): number {
  if (tokens.length === 3 || parseConditionCodes(tokens[0] ?? '').isValid) return 1;
  const coverageIndex = tokens.findIndex((token) => parseCoverages(token).isValid);
  return coverageIndex === -1 ? 1 : coverageIndex;
}

/** Assigns the `tokens` between items C and G to items D, E and F. */
export function parseNumericItems(
  tokens: string[],
  context: LineContext,
): ConditionalItems & { codes: Triple<ConditionCode> } {
  const codeTokenCount = countCodeTokens(tokens);
  return {
    codes: parseConditionCodes(tokens.slice(0, codeTokenCount).join(' ')),
    ...parseConditionalItems(tokens.slice(codeTokenCount), context),
  };
}
