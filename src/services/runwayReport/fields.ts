import type { ConditionCode } from './brakingAction';
import { isValidDesignator } from './designator';
import type { FieldError, FieldName } from './runwayReportTypes';

export const THIRD_INDEXES = [0, 1, 2];

interface FieldCheck {
  rawText: string;
  isValid: boolean;
}

/** A field with one value per runway third. */
export interface Triple<Value> extends FieldCheck {
  /** Null for a third that is not reported or unreadable. */
  values: (Value | null)[];
}

/** Parses `a/b/c`. Without exactly three parts no value can be assigned to a third, so all are null. */
export function parseTriple<Value>(
  rawText: string,
  partPattern: RegExp,
  parsePart: (part: string) => Value | null,
): Triple<Value> {
  const parts = rawText.split('/').map((part) => part.trim());
  if (parts.length !== 3) return { rawText, isValid: false, values: [null, null, null] };
  const isValid = parts.every((part) => partPattern.test(part));
  const values = parts.map((part) => (isValid || partPattern.test(part) ? parsePart(part) : null));
  return { rawText, isValid, values };
}

/** Returns null for a placeholder such as 'NR' or 'XX'. */
export function parseReportedNumber(text: string): number | null {
  const value = parseInt(text, 10);
  return Number.isNaN(value) ? null : value;
}

export function parseConditionCodes(rawText: string): Triple<ConditionCode> {
  return parseTriple(rawText, /^[0-6]$/, (part) => Number(part) as ConditionCode);
}

export function checkDesignator(rawText: string): FieldCheck {
  return { rawText, isValid: isValidDesignator(rawText) };
}

/** Returns an error for each invalid field of a runway. A null check stands for an omitted optional field. */
export function collectErrors(
  designator: string,
  checks: Partial<Record<FieldName, FieldCheck | null>>,
): FieldError[] {
  return Object.entries(checks).flatMap(([field, check]) =>
    check && !check.isValid ? [{ field: field as FieldName, rawText: check.rawText, designator }] : [],
  );
}
