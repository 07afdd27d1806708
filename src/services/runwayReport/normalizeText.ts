const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060]/g;
/** Teletype messages are framed by SOH, STX and ETX. */
const CONTROL_CHARACTERS = /[^\s!-\uffff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const LINE_SEPARATORS = /[\r\f\v\u0085\u2028\u2029]/g;
/** White space within a line, other than a single space. */
const IRREGULAR_SPACES = /[^\S\n]{2,}|[^\S\n ]/g;

/** A PDF page footer, and the NOTAM numbers of the page margin that follow it in copied text. */
const PAGE_BREAK = /\sPAGE\s(?:OF\s\d{1,3}|\d{1,3}\sOF)\s\d{1,3}\b(?:\s[A-Z]\d{4}\/\d\d(?!\sNOTAM)){0,99}\s?/;

const WRAPPED_SLASH = /\b(?:\/\n|\n\/)\b/g;
const WRAPPED_WORD = /\b([A-Z]{1,9})\n(?=([A-Z]{1,9})\b)/g;
const KEYWORD =
  /^(?:SNOWTAM|FICON|RSC|RWY|PCT|NR|DRY|WET|SNOW|SN|ICE|SLUSH|FROST|WATER|COMPACTED|STANDING|SLIPPERY|SPECIALLY|PREPARED|WINTER|RUNWAY|OVER|ON|TOP|OF)$/;
const WRAPPED_NUMBER = /\b([\dNR/]{1,11})\n(?![A-Z]\))(?=([\dNRLC/]{1,11})(?:\s|\)|$))/g;
const NUMERIC_FIELD = /^(?:\d{8}|\d\d[LCR]?|(?:NR|\d{2,3})\/(?:NR|\d{2,3})\/(?:NR|\d{2,3}))$/;

const SPACED_CODES = /\b(\d)\s?\/\s?(\d)\s?\/\s?(\d)\b(?!\/\d)/g;
const SPACED_VALUES = /\b(NR|\d{2,3})\s?\/\s?(NR|\d{2,3})\s?\/\s?(NR|\d{2,3})\b(?!\/)/g;

/** Each pattern captures the text before a position at which a line break was lost. */
const LOST_LINE_BREAKS = [
  /(\d{3}(?=[ABCE]\))|(?:\d|NOTAMN)(?=Q\)))/g,
  /(SNOWTAM(?: ?\d{4})?|\bCOR)(?=[A-Z]{4}\s?\d{8})/g,
  /([A-Z]{3}|\/NR)(?=\d{8}\s\d\d)/g,
  /((?:DRY|WET|SNOW|ICE|SLUSH|FROST|WATER|RUNWAY) [3-6]\d)(?=\d{8}\s\d\d[LCR]?\s\d\/)/g,
  /(DRY|WET|SNOW|ICE|SLUSH|FROST|WATER|RUNWAY|\/NR| \d\d)(?=REMARK|RMK|RWY|TWY|APRON|APN|ALL\s|DRIFTING)/g,
];

function normalizeCharacters(rawText: string): string {
  return `\n${rawText}`
    .normalize()
    .toUpperCase()
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(LINE_SEPARATORS, '\n')
    .replace(IRREGULAR_SPACES, ' ')
    .replace(/ ?\n[\s>]*/g, '\n') // Also removes blank lines and e-mail quotation marks.
    .trim();
}

/** Removes page footers, and the copy of a page's last line that can open the next page. */
function removePageBreaks(text: string): string {
  return text
    .split(PAGE_BREAK)
    .map((page, index, pages) => {
      const previousPage = pages[index - 1] ?? '';
      const lastLine = `${previousPage.slice(previousPage.lastIndexOf('\n') + 1)}\n`;
      return `${page}\n`.startsWith(lastLine) ? page.slice(lastLine.length) : page;
    })
    .filter((page) => page !== '')
    .join('\n');
}

function joinWrappedTokens(text: string, wrapPattern: RegExp, tokenPattern: RegExp): string {
  return text.replace(wrapPattern, (match, prefix: string, suffix: string) =>
    tokenPattern.test(prefix + suffix) ? prefix : match,
  );
}

/**
 * Reverts the effects of copying and pasting. The result is in upper case, and its tokens are separated by
 * exactly one space or line feed, so that a pattern matches any separator with a single `\s`.
 */
export function normalizeText(rawText: string): string {
  let text = removePageBreaks(normalizeCharacters(rawText)).replace(WRAPPED_SLASH, '/');
  text = joinWrappedTokens(text, WRAPPED_WORD, KEYWORD);
  text = joinWrappedTokens(text, WRAPPED_NUMBER, NUMERIC_FIELD);
  text = text.replace(SPACED_CODES, '$1/$2/$3').replace(SPACED_VALUES, '$1/$2/$3');
  for (const pattern of LOST_LINE_BREAKS) text = text.replace(pattern, '$1\n');
  return text;
}

export function joinLines(text: string): string {
  return text.replace(/\n/g, ' ').trim();
}
