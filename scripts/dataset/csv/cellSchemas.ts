import { z } from 'zod';

/** Converts the text of one CSV cell to its value. */
type CellSchema<Value> = z.ZodType<Value, string>;

const NUMBER_PATTERN = /^[-+]?(\d+|\d*[.,]\d+)(e[-+]?\d+)?$/i;
const GROUPED_DIGITS_PATTERN = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Replaces the dashes that autocorrection and PDF text use for a minus sign. */
export function normalizeMinusSigns(text: string): string {
  return text.replace(/[\u2010-\u2013\u2212]/g, '-');
}

/** An empty cell gives null. */
export function allowEmpty<Value>(schema: CellSchema<Value>): CellSchema<Value | null> {
  return z
    .string()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

export function createEnumCell<const Value extends string>(values: readonly Value[]): CellSchema<Value> {
  return z
    .string()
    .transform((text): unknown => values.find((value) => value.toLowerCase() === text.toLowerCase()))
    .pipe(z.enum(values, `expected one of ${values.join(', ')}`));
}

export function createLowerCaseCell(schema: z.ZodString): CellSchema<string> {
  return z.string().toLowerCase().transform(normalizeMinusSigns).pipe(schema);
}

/** For a `schema` whose range ends below 1000, so that a comma or point can only be the decimal separator. */
export function createDecimalCell(schema: z.ZodNumber): CellSchema<number> {
  return z
    .string()
    .overwrite(normalizeMinusSigns)
    .regex(NUMBER_PATTERN, 'expected a plain number')
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(schema);
}

export function createIntegerCell(schema: z.ZodNumber): CellSchema<number> {
  return z
    .string()
    .refine(
      (text) => !GROUPED_DIGITS_PATTERN.test(text),
      'the separator could mark thousands or decimals; write the number without it',
    )
    .pipe(createDecimalCell(schema));
}
