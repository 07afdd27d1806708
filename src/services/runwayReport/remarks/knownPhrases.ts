import { formatReportTime, parseFullTime } from '../reportTime';
import { capitalizeText } from './expandFreeText';

const SIDES: Record<string, string> = { L: 'left', R: 'right', LR: 'left and right' };

const THIRD_NAMES: Record<string, string> = { FIRST: 'first', SECOND: 'middle', THIRD: 'last' };

const AREA_STATES: Record<string, string> = {
  'SLIPPERY PORTIONS': 'slippery in places',
  'SLIPPERY CONDITIONS': 'slippery',
  'ICY CONDITIONS': 'icy',
  'PATCHY CONTAMINANT': 'contaminated in patches',
  'VARIATION IN FRICTION': 'with varying friction',
  'NO MARKING ON SNOW': 'without markings on the snow',
  'FROZEN SAND': 'treated with frozen sand',
  'FROZEN SAND APPLIED': 'treated with frozen sand',
};
const AREA_STATE_PATTERN = `${Object.keys(AREA_STATES).join('|')}|POOR|SANDED|CLOSED|CLSD|NOT IN USE`;

/** The year is not displayed; a leap year accepts every date. */
const LEAP_YEAR = '2028';

/** Text that a rewrite leaves in upper case is expanded afterwards as free text. */
type Rewrite = [pattern: RegExp, getText: (match: string, ...groups: string[]) => string];

const REWRITES: Rewrite[] = [
  [/^(RWY ?\S+ (?:LDA )?REDUCED TO \d{3,4}) ?M?$/, (_, phrase) => `${phrase} m`],
  [/^(RWY \S+) (DRIFTING SNOW|LOOSE SAND)$/, (_, runway, subject) => `${subject} on ${runway}`],
  [/^(RWY \S+) ADJ SNOW ?BANKS?$/, (_, runway) => `high snowbanks beside ${runway}`],
  [
    /^(RWY \S+) SNOW ?BANKS? (LR|L|R) ?(\d{1,3}) ?M? FM CL$/,
    (_, runway, side, meters) =>
      `snowbank on ${runway}, ${Number(meters)} m ${SIDES[side]} of the centre line`,
  ],
  [/^ALL (TWY|APRON|APN|TAXIWAY)\b/, (_, area) => `ALL ${area}S`],
  [/^(ALL TWYS|TWYS? \S+) SNOW ?BANKS?$/, (_, taxiways) => `snowbanks on ${taxiways}`],
  [/\b(LR|L|R)(\d{1,3})CM\b/g, (_, side, height) => `${height} cm ${SIDES[side]}`],
  [/\b(LR|L|R)(\d\d) FM EDGE\b/, (_, side, meters) => `${Number(meters)} m from the ${SIDES[side]} edge`],
  [
    / TAKEOFF SIGNIFICANT CONTAMINANT THIN( DUE TO SMALL COVERAGE)? RWYCC /,
    (_, reason = '') => `, for take-off: significant contaminant thin${reason}, codes `,
  ],
  [
    /\bASSESSMENT (\d{8})(?: UTC)?( ESTIMATED)?/,
    (match, digits, estimate) => {
      const time = parseFullTime(LEAP_YEAR + digits);
      return time === null ? match : `ASSESSMENT ${formatReportTime(time)}${estimate ? `,${estimate}` : ''}`;
    },
  ],
  [
    /^(RWY \S+)(?: (FIRST|SECOND|THIRD) PART)?(?: RWYCC)? (?=(?:UP|DOWN)GRADED)/,
    (_, runway, part) => `${runway}${part ? ` ${THIRD_NAMES[part]} third` : ''}: code `,
  ],
  [/^(RWY \S+) ALL SECS RWYCC /, (_, runway) => `${runway}: all codes `],
  [
    /^(\d{1,3} ?(?:IN|FT)) (SNOWBANKS|BERMS|WINDROWS|DRIFTS|SN PILES)$/,
    (_, height, subject) => `${subject} ${height} high`,
  ],
  [/\bNR\/NR\/NR\b/, () => 'NR'],
  [/^(?:TWY|TAXIWAY)S? TWY .*/, (taxiways) => taxiways.replace(/([ /])TWY /g, '$1')],
  [/^CRFI (?=\d\d)/, () => 'CRFI for RWY '],
  [/\bDEICED (LIQUID|SOLID)\b/g, (_, agent) => `DEICED with ${agent}`],
  [/^(\d{1,3} ?FT) WID\b/, (_, width) => `reported width ${width}`],
  [/^(?:REMAINDER|REMAINING WIDTH) /, () => 'remaining width: '],
  [
    new RegExp(`^((?:ALL )?(?:RWY|TWY|TAXIWAY|APN|APRON)S?)((?: [^ ]+){0,6}?) (${AREA_STATE_PATTERN})$`),
    (_, area, names, state) =>
      `${area}${area === 'RWY' ? names : formatNames(names)} ${AREA_STATES[state] ?? state}`,
  ],
];

/** Returns ' A, B, North' for ' A/B/NORTH'. Longer text is not a plain list of names, and is unchanged. */
function formatNames(names: string): string {
  if (names.trim().includes(' ')) return names;
  return names.replace(/\//g, ', ').replace(/\b[A-Z]{4,}\b/g, (name) => capitalizeText(name.toLowerCase()));
}

/** Rewrites the fixed phrases of situational awareness items, whose meaning is more than their words. */
export function rewriteKnownPhrases(sentence: string): string {
  return REWRITES.reduce((text, [pattern, getText]) => text.replace(pattern, getText), sentence);
}
