import type { Dataset } from '../dataset/createDataset';
import { formatLout, NO_HOLDOVER_LABELS } from './explainResult';
import { getMinuteRange, type MinuteRange } from './formatHoldover';
import type { Situation } from './holdoverTypes';
import type { OverviewEntry } from './listOverviewEntries';
import { lookupHoldover } from './lookupHoldover';

interface OverviewRange extends MinuteRange {
  kind: 'range';
  /** The longest maximum in the overview. */
  scaleMinutes: number;
  hasCaution: boolean;
  isDegreeSpecific: boolean;
}

export type OverviewTime = OverviewRange | { kind: 'noHoldover'; reasonLabel: string };

/** Returns one time per entry. */
export function lookupOverviewTimes(
  dataset: Dataset,
  entries: OverviewEntry[],
  situation: Situation,
): OverviewTime[] {
  let scaleMinutes = 0;
  const times = entries.map((entry): OverviewTime => {
    const query = { ...situation, ...entry.selection };
    const result = lookupHoldover(dataset, query);
    if (result.kind === 'noHoldover') {
      const lout = result.reason === 'belowLout' ? ` of ${formatLout(dataset, query)}` : '';
      return { kind: 'noHoldover', reasonLabel: NO_HOLDOVER_LABELS[result.reason] + lout };
    }
    const { minMinutes, maxMinutes } = getMinuteRange(result);
    scaleMinutes = Math.max(scaleMinutes, maxMinutes);
    return {
      kind: 'range',
      minMinutes,
      maxMinutes,
      scaleMinutes,
      hasCaution: result.cautions.length > 0,
      isDegreeSpecific: result.kind === 'holdover' && result.isDegreeSpecific,
    };
  });
  for (const time of times) {
    if (time.kind === 'range') time.scaleMinutes = scaleMinutes;
  }
  return times;
}

/** Compares with `minMinutes`, because `maxMinutes` applies only at the lowest precipitation rate (GI p. 13). */
export function givesRequiredTime(time: MinuteRange, requiredMinutes: number): boolean {
  return time.minMinutes >= requiredMinutes;
}

export function parseRequiredMinutes(text: string): number | null {
  return /^\d{1,4}$/.test(text.trim()) ? Number(text) : null;
}
