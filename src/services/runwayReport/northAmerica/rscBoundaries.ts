import { ENVELOPE_PATTERN } from '../notamEnvelope';

export const RSC_LINE_PATTERN = String.raw`\bRSC\s(?=\d\d?[A-Z]?[\s/])`;
/** Starts the section after the runway lines. A runway line, which ends with its validity, can name a CRFI too. */
export const RSC_ADDITIONAL_INFORMATION =
  /\bADDN\sNON-\s?GRF\/\s?TALPA\sINFO:?|\b(?=CRFI\s\d\d[LCRT]?[\s/]|RMK:)(?!(?:(?!RSC\s)[\s\S]){0,120}VALID\s\w{3}\s\d)/;

export const RSC_LOCATION_PATTERN = String.raw`\bC(?:[YZ][A-Z]{2}|[A-Z]{2}\d)\b`;
const LOCATION = new RegExp(RSC_LOCATION_PATTERN);
const HEADER = new RegExp(String.raw`(?:${ENVELOPE_PATTERN})?(?:${RSC_LOCATION_PATTERN}\s)?$`);

/** Returns the suffix of `precedingText` that introduces an RSC; empty if there is none. */
export function findRscHeader(precedingText: string): string {
  return HEADER.exec(precedingText)?.[0] ?? '';
}

/** Tells whether the runway lines before and after `gap` belong to one RSC. */
export function isRscContinuation(gap: string): boolean {
  const textAfterValidity = gap.split(/\bVALID\s/)[1] ?? '';
  return !RSC_ADDITIONAL_INFORMATION.test(gap) && !/\bE\)/.test(gap) && !LOCATION.test(textAfterValidity);
}
