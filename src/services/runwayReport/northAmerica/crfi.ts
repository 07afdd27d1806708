import { formatReportTime, parseFullTime } from '../reportTime';
import type { FieldError, Remark } from '../runwayReportTypes';

const CRFI_SENTENCE = /\bCRFI (\d\d[LCRT]?(?:\/\d\d[LCRT]?)?) ((?:(?!CRFI|RMK)[^.]|\.\d){0,60})\.?/g;
const VALUE = String.raw`(?:NR|0?\.\d\d)`;
const READING = new RegExp(
  String.raw`^(?:([-+M]?) ?(\d{1,2})C )?(${VALUE}(?:/${VALUE}/${VALUE})?)(?: OBS AT (\d{10}))?$`,
);

/** Returns null if `reading` is malformed. */
function describeReading(reading: string): string | null {
  const [, sign, degrees, values, timeText] = READING.exec(reading.replace(/ ?\/ ?/g, '/')) ?? [];
  const observedAt = parseFullTime(timeText);
  if (!values || (timeText && observedAt === null)) return null;
  if (!/\d/.test(values)) return 'not reported';

  const indexes = values
    .split('/')
    .map((value) => (value === 'NR' ? 'not reported' : Number(value).toFixed(2)));
  const temperature = degrees ? ` at ${sign === '-' || sign === 'M' ? '−' : ''}${Number(degrees)} °C` : '';
  const time = observedAt === null ? '' : `, measured ${formatReportTime(observedAt)}`;
  return indexes.join(' / ') + temperature + time;
}

interface CrfiSection {
  remarksByDesignator: Map<string, Remark>;
  errors: FieldError[];
  remainingText: string;
}

/** Takes the Canadian Runway Friction Index of each of `designators` out of `text`. */
export function extractCrfi(text: string, designators: Set<string>): CrfiSection {
  const remarksByDesignator = new Map<string, Remark>();
  const errors: FieldError[] = [];
  const remainingText = text.replace(CRFI_SENTENCE, (rawText, designator: string, reading: string) => {
    const description = describeReading(reading.trim());
    if (description === null) {
      errors.push({ field: 'crfi', rawText });
      return '';
    }
    if (!designators.has(designator) || remarksByDesignator.has(designator)) return rawText;
    remarksByDesignator.set(designator, {
      kind: 'friction',
      text: `Friction index (CRFI) ${description}`,
      rawText,
    });
    return '';
  });
  return { remarksByDesignator, errors, remainingText };
}
