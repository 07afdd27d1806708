/** Joins a number to its unit with a no-break space, so that "−6 °C" stays on one line. */
export function preventUnitBreaks(text: string): string {
  return text.replace(/(\d) (?=°|%|(?:kt|mm|SM|gal)\b|[glm]\/)/g, '$1\u00a0');
}
