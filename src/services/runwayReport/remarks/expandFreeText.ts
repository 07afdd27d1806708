import { formatReportTime, MONTH_PATTERN, parseFullTime } from '../reportTime';
import { ABBREVIATIONS, ACRONYMS, PROPER_NOUNS, SHORT_WORDS } from './abbreviations';

const NAMED_TIME = new RegExp(String.raw`\b(${MONTH_PATTERN}) (\d\d) (\d\d)(\d\d)\b`, 'g');

/** The name of a taxiway, such as `BA` or `SN`, is not an abbreviation. */
const TAXIWAY_NAMES_PATTERN = String.raw`\b(TWYS?|TAXIWAYS?)( (?!AT|IN|IS|NO|O[FNR]|TO)[A-Z]{1,2}\d{0,2}(?:(?:, ?|/)[A-Z]{1,2}\d{0,2}\b){0,60})\b`;
/** `\b` also matches beside an accented letter, which would make `LEN` in `SÄLEN` a word. */
const WORD_PATTERN = String.raw`(?:\b[A-Z]+)?[\u00c0-\u017f][A-Z\u00c0-\u017f]*|\b[A-Z]+\b`;
const TAXIWAY_NAMES_OR_WORD = new RegExp(`${TAXIWAY_NAMES_PATTERN}|${WORD_PATTERN}`, 'g');

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function expandWord(word: string): string {
  const expansion = ABBREVIATIONS[word];
  if (expansion) return expansion;
  if (PROPER_NOUNS.has(word)) return capitalizeText(word.toLowerCase());
  const keepsCase = word.length <= 2 ? !SHORT_WORDS.has(word) : ACRONYMS.has(word);
  return keepsCase ? word : word.toLowerCase();
}

function expandNumbers(text: string): string {
  return text
    .replace(/(\d{10}) ?- ?(?=\d{10})/g, '$1 to ')
    .replace(/\b(?:20)?[23]\d{9}\b/g, (digits) => {
      const time = parseFullTime(digits);
      return time === null ? digits : formatReportTime(time);
    })
    .replace(
      NAMED_TIME,
      (_, month: string, day: string, hours: string, minutes: string) =>
        `${Number(day)} ${capitalizeText(month.toLowerCase())} ${hours}:${minutes} UTC`,
    )
    .replace(/(\d) ?(?:PCT|PRCT|PER ?CENT)\b/g, '$1%')
    .replace(
      /\b(\d{1,5})(IN|FT|CM|MM)\b/g,
      (_, value: string, unit: string) => `${value} ${unit.toLowerCase()}`,
    )
    .replace(/\bNR (?=\d)/g, 'number ');
}

/** Converts upper-case report text to lower-case English, with abbreviations, units and times spelt out. */
export function expandFreeText(text: string): string {
  return (/\d/.test(text) ? expandNumbers(text) : text)
    .replace(/^(?:TWY (?=TWY )|APN (?=APN|APRON))/, '')
    .replace(/^(TWY|APN|APRON) ALL\b(?: (?:TWY|APN)S?\b)?/, 'ALL $1S')
    .replace(/\bU\/S\b/g, 'unserviceable')
    .replace(TAXIWAY_NAMES_OR_WORD, (word, keyword?: string, names?: string) =>
      keyword ? expandWord(keyword) + names : expandWord(word),
    );
}
