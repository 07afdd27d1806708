import { parseTriple, type Triple } from '../fields';
import { joinLines } from '../normalizeText';

/** The values of item G. A phrase precedes every phrase that is its prefix. */
export const SURFACE_CONDITIONS = [
  'COMPACTED SNOW',
  'DRY SNOW ON TOP OF COMPACTED SNOW',
  'DRY SNOW ON TOP OF ICE',
  'DRY SNOW',
  'DRY',
  'FROST',
  'ICE',
  'SLIPPERY WET',
  'SLUSH',
  'SPECIALLY PREPARED WINTER RUNWAY',
  'STANDING WATER',
  'WATER ON TOP OF COMPACTED SNOW',
  'WET ICE',
  'WET SNOW ON TOP OF COMPACTED SNOW',
  'WET SNOW ON TOP OF ICE',
  'WET SNOW',
  'WET',
];

/** Spaces are optional, because a line break inside a phrase can get lost. */
export const SURFACE_PATTERN = `(?:${SURFACE_CONDITIONS.join('|').replace(/ /g, String.raw`\s?`)}|NR)`;

/** After `SNOW` or `ICE`, these words suggest that it opens a remark: `WET/WET/WET ICE PATCHES ON TWY A`. */
const REMARK_PREDICATE_PATTERN = String.raw`\s(?:BANKS?|DRIFTS|PILES?|REMOVAL|CLEARANCE|CLEARING|PATCHES|RIDGES|RUTS|DEPOSITS|ALONG|OUTSIDE|[LR]{1,2}\d\d|CONFINED|FORMATION|ACCUMULATION|IN|OR|AT|ON\s(?:ALL|THE|RWY|TWY|APN|(?!TO)[A-Z]{4,20}))\b`;

export const REMARK_START = new RegExp(
  String.raw`^\s?(?:$|[.,;="]|/\s|(?:RWYS?|RUNWAY|RWYCC|TWYS?|TAXIWAYS?|APRONS?|APNS?|ALL|REMARKS?|RMK|DRIFTING|LOOSE|CHEMICALLY|SANDED|DEICED|CAUTION|ICY|ON\s[RT]WYS?|SNOWBANKS?|UPGRADED|DOWNGRADED|ASSESSMENT|NNNN)\b|(?:SNOW|SN|ICE)${REMARK_PREDICATE_PATTERN})`,
);

const SURFACE = new RegExp(`^${SURFACE_PATTERN}$`);
const LEADING_SURFACE = new RegExp(
  String.raw`^(?:(?:DRY|WET)(?=\s(?:SNOW|ICE)${REMARK_PREDICATE_PATTERN})|${SURFACE_PATTERN}(?![A-Z]))`,
);
/** The rest of a phrase after intervening lines, such as an unknown page header. */
const INTERRUPTED_PHRASE = new RegExp(
  String.raw`^[^/]{0,200}\n(?:SNOW|ICE|ON\sTOP)\b(?!${REMARK_PREDICATE_PATTERN})`,
);
const FIRST_TWO_THIRDS = /^[^/.]{0,50}\/([^/.]{0,50})\/\s?/;
const UNKNOWN_PHRASE_END = /\s(?:\d|(?:RWY|TWYS?|APRONS?|APNS?|ALL|REMARK|RMK|DRIFTING)\b)|[.\n]|$/;

const removeSpaces = (text: string): string => text.replace(/\s/g, '');
const sortLetters = (word: string): string => [...word].sort().join('');
const SURFACES_BY_LETTERS = new Map(SURFACE_CONDITIONS.map((surface) => [removeSpaces(surface), surface]));

/** Tells whether `word` is `SNOW` or `ICE`, possibly truncated, transposed or with one wrong letter. */
export function resemblesContaminant(word: string): boolean {
  return (
    /^(?:SN?|.?NOW|S.?OW|SN.?W|SNO.?|SNOW.|S+N+O+W+|IC?|.CE|I.E|IC.|ICE.)$/.test(word) ||
    ['NOSW', 'CEI'].includes(sortLetters(word))
  );
}

/**
 * No delimiter ends the last third, and a prefix of a phrase can be another phrase. `surface` is therefore
 * accepted only if `followingText` cannot be the rest of a longer, damaged phrase.
 */
function isCompleteSurface(surface: string, followingText: string): boolean {
  if (REMARK_START.test(followingText) || /^\s?\d/.test(followingText)) return true;

  const [, separator, nextWord = ''] = /^(\s)([^\s.]{1,40})/.exec(followingText) ?? [];
  if (!separator || resemblesContaminant(nextWord) || /^(?:O[NF]?|ONTOP|OVER|TOP|AND)$/.test(nextWord)) {
    return false;
  }
  const textAfterWord = followingText.slice(nextWord.length + 1);
  if (/^\s(?:TOP|OF\s(?:ICE|COMPACTED))\b/.test(textAfterWord)) return false;
  if (separator === '\n') return !INTERRUPTED_PHRASE.test(followingText);

  // `DRY` or `WET` and a single unknown word is a damaged phrase rather than a remark.
  if (/^(?:DRY|WET)$/.test(surface)) return !REMARK_START.test(textAfterWord) && !/^\s\d/.test(textAfterWord);
  // A second word that opens a line of free text may belong to that text.
  return !/^(?:DRY|WET)\n\w+$/.test(surface);
}

/**
 * In `WET SNOW CLEARING IN PROGRESS`, `SNOW` can end item G or open the remark. Tells whether a line break after
 * it, or the same phrase in the middle third, suggests item G.
 */
function mayIncludeNextWord(surface: string, followingText: string, middleThird: string): boolean {
  const [, noun, separator] = /^\s(SNOW|ICE)(\s)/.exec(followingText) ?? [];
  if (!noun || !SURFACES_BY_LETTERS.has(surface + noun)) return false;
  return separator === '\n' || removeSpaces(middleThird) === surface + noun;
}

/** Returns the length of item G at the start of `text`. */
function measureItem(text: string): number {
  const [firstTwoThirds, middleThird = ''] = FIRST_TWO_THIRDS.exec(text) ?? [];
  if (!firstTwoThirds || /\b(?:RWY|TWYS?|REMARK|RMK)\b/.test(firstTwoThirds)) {
    return REMARK_START.test(text) ? 0 : text.search(UNKNOWN_PHRASE_END);
  }

  const surface = LEADING_SURFACE.exec(text.slice(firstTwoThirds.length))?.[0] ?? '';
  const surfaceEnd = firstTwoThirds.length + surface.length;
  const followingText = text.slice(surfaceEnd);
  const isComplete =
    surface === ''
      ? REMARK_START.test(followingText)
      : isCompleteSurface(surface, followingText) && !mayIncludeNextWord(surface, followingText, middleThird);
  return isComplete ? surfaceEnd : surfaceEnd + 1 + followingText.slice(1).search(UNKNOWN_PHRASE_END);
}

/** Reads item G from the start of `text`. */
export function readSurfaceConditions(text: string): { surfaces: Triple<string>; remainingText: string } {
  const length = measureItem(text);
  return {
    surfaces: parseTriple(
      joinLines(text.slice(0, length)),
      SURFACE,
      (part) => SURFACES_BY_LETTERS.get(removeSpaces(part)) ?? null,
    ),
    remainingText: text.slice(length),
  };
}
