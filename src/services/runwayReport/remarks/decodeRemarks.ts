import { joinLines } from '../normalizeText';
import type { Remark, RemarkKind } from '../runwayReportTypes';
import { capitalizeText, expandFreeText } from './expandFreeText';
import { rewriteKnownPhrases } from './knownPhrases';
import { ALL_RUNWAYS_PATTERN } from './runwayNotices';

const RUNWAY = String.raw`(?:RWYS?|RUNWAY) ?\d\d[LCR]?(?:[/-]\d\d[LCR]?)?`;
const UNUSABLE =
  '(?:CLSD|CLOSED|NOT IN USE|NOT USABLE|UNUSABLE|NOT AVBL|NOT AVAILABLE|UNAVAILABLE|UNAVBL|U/S)';

/** The first matching pattern gives the kind. */
const KIND_PATTERNS: [RemarkKind, RegExp][] = [
  [
    'closed',
    new RegExp(
      String.raw`^(?:${RUNWAY}(?:(?:,| AND)(?: \S+){1,3}?){0,3}|RWY|RUNWAY|${ALL_RUNWAYS_PATTERN}) (?:IS |TEMPO )?${UNUSABLE}\b|^${UNUSABLE}$`,
    ),
  ],
  ['shortened', new RegExp(String.raw`^(?:(?:${RUNWAY}|LDA|TORA|LENGTH) ){0,2}REDUCED TO \d`)],
  ['downgraded', /^(?!(?:ALL )?(?:TWY|TAXIWAY|APN|APRON)).*\bDOWNGRADED\b/],
  ['upgraded', /^(?!(?:ALL )?(?:TWY|TAXIWAY|APN|APRON)).*\bUPGRADED\b/],
  ['caution', new RegExp(String.raw`\b(?:POOR|SLIPPERY|ICY|CAUTION|BA NIL|${UNUSABLE})\b`)],
  ['schedule', /\b(?:ASSESSMENT|NEXT OBS|NOT MNT|FINAL REPORT|WILL BE ENDED)\b/],
  ['snowbank', /BANKS?\b|\b(?:BERMS?|WINDROWS?|PILES?)\b/],
  ['driftingSnow', /\b(?:DRIFT|BLOWING)/],
  ['treatment', /\b(?:CHEM|DEICED|PLOWED|SWEPT|SWEEPING)/],
  ['sand', /\bSAND(?:ED)?\b/],
  ['friction', /\b(?:FRICTION|CRFI|BA|BRAKING)\b/],
];

/** Japanese reports hold `RWY 10 //` for a runway without remarks. */
const EMPTY_REMARK = /\bRWY \d\d[LCR]? ?\/ ?\/(?= ?(?:RWY|\.|$))/g;
/** The last word of a fixed phrase, directly followed by the subject of the next remark. */
const MISSING_FULL_STOP =
  /\b(CLOSED|CLSD|POOR|TREATED|(?:UP|DOWN)GRADED|IN USE|FM CL|REDUCED TO \d{3,4}) (?=(?:RWY \S+|TWYS? \S+|ALL \S+|APRON \S+) [A-Z])/g;
/** Before a notice, more words end a remark. Others can be its subject, as in `ILS RWY 09 U/S`. */
const MISSING_FULL_STOP_BEFORE_NOTICE = new RegExp(
  `(SAND|SANDED|SNOW|BANKS?|PER ?CENT|POOR|TREATED|GRADED|CLOSED|CLSD)[ ,/]{1,2}(?=${RUNWAY} (?:${UNUSABLE}|REDUCED|(?:RWYCC )?(?:UP|DOWN)GRADED))`,
  'g',
);
/** The same grading stated once per third. */
const REPEATED_GRADING =
  /(RWY \w{2,3}) FIRST PART (RWYCC (?:UP|DOWN)GRADED) \/ \1 SECOND PART \2 \/ \1 THIRD PART \2/g;
const SENTENCE_SEPARATOR = /\.(?!\d)| \/ |\b(?:REMARKS?|RMK) ?[/:]/;

function decodeSentence(rawText: string): Remark {
  return {
    kind: KIND_PATTERNS.find(([, pattern]) => pattern.test(rawText))?.[0] ?? 'freeText',
    // Computed on access, because most remarks of a long briefing are never displayed.
    get text(): string {
      return capitalizeText(expandFreeText(rewriteKnownPhrases(rawText)));
    },
    rawText,
  };
}

/** Splits `text` into sentences and converts each to plain English. No sentence is dropped. */
export function decodeRemarks(text: string): Remark[] {
  return ` ${joinLines(text)} `
    .replace(/\bRWY(?=\d)/g, 'RWY ')
    .replace(EMPTY_REMARK, '')
    .replace(REPEATED_GRADING, '$1 ALL SECS $2')
    .replace(MISSING_FULL_STOP, '$1. ')
    .replace(MISSING_FULL_STOP_BEFORE_NOTICE, '$1. ')
    .split(SENTENCE_SEPARATOR)
    .map((sentence) => sentence.trim())
    .filter((sentence) => /[^\s/,;="]/.test(sentence))
    .map(decodeSentence);
}
