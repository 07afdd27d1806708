import type { ConditionCode } from '../brakingAction';
import { parseConditionCodes, THIRD_INDEXES, type Triple } from '../fields';
import type { Layer, LayeredThird } from '../runwayReportTypes';

const MATERIAL =
  '(?:SLIPPERY (?:WHEN )?WET|(?:DRY|WET|COMPACTED) (?:SNOW|SN)|WET ICE|(?:STANDING )?WATER|DRY|WET|FROST|SLUSH|ICE|MUD|ASH|OIL|SAND|RUBBER)';
const SURFACE = `${MATERIAL}(?: (?:OVER|ON TOP OF) (?:PATCHY )?${MATERIAL}){0,2}`;
const DEPTH = String.raw`(?:\d{1,2} )?[1-7]/[248]|\d{1,2}|\d{0,2}\.\d{1,3}`;
const LAYER = new RegExp(
  String.raw`^(?:(100|[1-9]\d?) ?(?:PCT|PRCT|PERCENT) |(PATCHY) )?(?:(${DEPTH}) ?INS? )?(${SURFACE})$`,
);

/** Returns 1.5 for '1 1/2'. */
function parseInches(text: string): number {
  return text.split(' ').reduce((sum, term) => {
    const [numerator, denominator = 1] = term.split('/');
    return sum + Number(numerator) / Number(denominator);
  }, 0);
}

/** Parses `layer [AND layer]`. Returns no layer if any is unreadable, since the rest would understate it. */
function parseLayers(text: string): Layer[] {
  const layers: Layer[] = [];
  for (const layerText of text.trim().split(' AND ')) {
    const [, percent, patchy, depth, surface] = LAYER.exec(layerText) ?? [];
    if (!surface) return [];
    layers.push({
      coveragePercent: percent ? Number(percent) : null,
      isPatchy: Boolean(patchy),
      depthInches: depth ? parseInches(depth) : null,
      surface,
    });
  }
  return layers;
}

interface RunwayCondition {
  /** Null if the report has no condition codes. */
  codes: Triple<ConditionCode> | null;
  surface: { rawText: string; isValid: boolean };
  /** True if one description covers all thirds. */
  isUniform: boolean;
  thirds: LayeredThird[];
}

/** Parses `[n/n/n] third [, third, third]`, the part that FICON and RSC have in common. */
export function parseRunwayCondition(text: string): RunwayCondition {
  const [codeMatch = '', codeText] = /^(?!\d\/\d ?IN)(\w{0,2}[/-]\S*|\d{3}(?! ?P))(?: |$)/.exec(text) ?? [];
  const codes = codeText ? parseConditionCodes(codeText) : null;
  const rawText = text.slice(codeMatch.length);
  const descriptions = rawText.split(',').map(parseLayers);
  const isUniform = descriptions.length === 1;
  const isAssignable = isUniform || descriptions.length === 3;

  return {
    codes,
    surface: { rawText, isValid: isAssignable && descriptions.every((layers) => layers.length > 0) },
    isUniform,
    thirds: THIRD_INDEXES.map((index) => ({
      conditionCode: codes?.values[index] ?? null,
      layers: isAssignable ? (descriptions[isUniform ? 0 : index] ?? []) : [],
    })),
  };
}
