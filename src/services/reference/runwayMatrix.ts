import type { ConditionCode } from '../runwayReport/brakingAction';

export interface RunwayMatrixRow {
  conditionCode: ConditionCode;
  surfaces: string[];
}

/** The runway condition assessment matrix (RCAM) of the Global Reporting Format. */
export const RUNWAY_MATRIX_ROWS: RunwayMatrixRow[] = [
  { conditionCode: 6, surfaces: ['Dry'] },
  {
    conditionCode: 5,
    surfaces: ['Frost', 'Wet, with 3 mm of water or less', 'Slush, dry snow or wet snow, 3 mm or less'],
  },
  {
    conditionCode: 4,
    surfaces: ['Compacted snow, air at −15 °C or colder', 'Specially prepared winter runway (EASA)'],
  },
  {
    conditionCode: 3,
    surfaces: [
      'Slippery wet',
      'Dry or wet snow, deeper than 3 mm',
      'Compacted snow under any depth of dry or wet snow',
      'Compacted snow, air warmer than −15 °C',
    ],
  },
  { conditionCode: 2, surfaces: ['Standing water, deeper than 3 mm', 'Slush, deeper than 3 mm'] },
  { conditionCode: 1, surfaces: ['Ice'] },
  {
    conditionCode: 0,
    surfaces: ['Wet ice', 'Water on top of compacted snow', 'Dry or wet snow on top of ice'],
  },
];

export const RUNWAY_MATRIX_RULES = [
  'Go by the code that was issued, even where the surface suggests another.',
  'A runway third with 25 % coverage or less is given code 6.',
  'The aerodrome can lower any code when it has evidence. It can raise only a 0 or a 1, and no higher than 3.',
  'The runway is assessed again after one pilot report of less than poor braking, or two of poor braking in a row.',
];

export const RUNWAY_MATRIX_SOURCE =
  'ICAO Global Reporting Format, as national specifications and operators’ manuals describe it. Not compared with ICAO’s own text. Your operations manual prevails.';
