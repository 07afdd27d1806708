import type { Settings } from './settings';

const MAX_LEAD_MINUTES = 60;
const RANGE_ERROR = `Enter whole minutes from 1 to ${MAX_LEAD_MINUTES}.`;

export type LeadTimes = Pick<Settings, 'initialLeadMinutes' | 'lastLeadMinutes'>;

type LeadTimesResult =
  | { kind: 'valid'; leadTimes: LeadTimes }
  | { kind: 'invalid'; initialError: string | null; lastError: string | null };

function parseLeadMinutes(text: string): number | null {
  const minutes = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  return minutes >= 1 && minutes <= MAX_LEAD_MINUTES ? minutes : null;
}

export function parseLeadTimes(initialText: string, lastText: string): LeadTimesResult {
  const initialLeadMinutes = parseLeadMinutes(initialText);
  const lastLeadMinutes = parseLeadMinutes(lastText);
  if (initialLeadMinutes === null || lastLeadMinutes === null) {
    return {
      kind: 'invalid',
      initialError: initialLeadMinutes === null ? RANGE_ERROR : null,
      lastError: lastLeadMinutes === null ? RANGE_ERROR : null,
    };
  }
  if (lastLeadMinutes >= initialLeadMinutes) {
    const lastError = 'Enter fewer minutes than for the initial warning.';
    return { kind: 'invalid', initialError: null, lastError };
  }
  return { kind: 'valid', leadTimes: { initialLeadMinutes, lastLeadMinutes } };
}

/** Returns for example "5 and 2 min before expiry". */
export function formatLeadTimes({ initialLeadMinutes, lastLeadMinutes }: LeadTimes): string {
  return `${initialLeadMinutes} and ${lastLeadMinutes} min before expiry`;
}
