import moment from 'moment';

const ISO_FORMAT = 'YYYY-MM-DD';
const MIDNIGHT_PATTERN = /[ T](0?0:00(:00)?Z?|12:00(:00)? AM)$/;

/** The formats in which spreadsheets save a date, with spaces for the separators. */
const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'D MMM YYYY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
  'D MMM YY',
];
const LOCALE_FORMATS = ['D M YYYY', 'M D YYYY', 'D M YY', 'M D YY', 'YY M D'];

function parseDates(text: string, formats: string[]): string[] {
  const spacedText = text
    .replace(MIDNIGHT_PATTERN, '')
    .replace(/[-/., ]+/g, ' ')
    .replace(/\b0(\d)\b/g, '$1');
  const dates = formats
    .map((format) => moment.utc(spacedText, format, true))
    .filter((date) => date.isValid());
  return [...new Set(dates.map((date) => date.format(ISO_FORMAT)))];
}

/**
 * Returns a function that lists the ISO dates that a cell can mean. A spreadsheet saves a whole column in
 * one format, so "11/15/2026" among `columnTexts` makes "6/1/2030" the first of June.
 */
export function createDateReader(columnTexts: string[]): (text: string) => string[] {
  const localeTexts = columnTexts.filter((text) => parseDates(text, LOCALE_FORMATS).length > 0);
  const columnFormats = LOCALE_FORMATS.filter((format) =>
    localeTexts.every((text) => parseDates(text, [format]).length > 0),
  );
  const formats = [...UNAMBIGUOUS_FORMATS, ...(columnFormats.length > 0 ? columnFormats : LOCALE_FORMATS)];
  return (text) => parseDates(text, formats);
}
