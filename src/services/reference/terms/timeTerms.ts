import { DEGREE_SPECIFIC_NOTES, getFlapNotes } from '../../holdover/notes/commonNotes';
import { citeGeneralInformation, citeTables } from '../../holdover/notes/guidelineNote';
import type { Article } from '../article';

export const TIME_TERMS: Article[] = [
  {
    id: 'holdoverTime',
    title: 'Holdover time (HOT)',
    summary: 'How long anti-icing fluid is expected to protect the aircraft on the ground.',
    paragraphs: [
      ...citeGeneralInformation(
        13,
        'Most cells give a range. Expect the short end at the highest precipitation rate that the column covers, and the long end only at the lowest.',
      ),
      ...citeGeneralInformation(
        14,
        'If the snow gets heavier after the treatment, change to the time for the heavier snow. If it eases but keeps falling, stay with the first time.',
      ),
      ...citeGeneralInformation(11, 'Only anti-icing gives a holdover time. De-icing alone gives none.'),
    ],
  },
  {
    id: 'holdoverClock',
    title: 'Start of the holdover time',
    summary: 'The moment at which the last, anti-icing step begins.',
    paragraphs: citeGeneralInformation(
      35,
      'In a one-step treatment, count from the first spray. In a two-step treatment, count from the first spray of the second step.',
      'Never pause the clock for a break in the precipitation. Diluted fluid goes on draining, and nobody can tell how much is left.',
      'A crew that was not present for the treatment should find out when it took place, and what the weather has done since, before working out the time.',
    ),
  },
  {
    id: 'allowanceTime',
    title: 'Allowance time',
    summary: 'The fixed limit that replaces a holdover time in ice pellets and small hail.',
    paragraphs: [
      ...citeGeneralInformation(
        17,
        'Ice pellets lodge in the fluid instead of dissolving, so its look does not reveal a failure. The limit comes from tests of how such fluid flows off a wing.',
      ),
      ...citeGeneralInformation(
        19,
        'It needs undiluted Type III or IV fluid, Type III unheated, and rotation at 100 kt or more (115 kt where the table says so).',
        'No check, from inside or outside, can lengthen it. Once it is over, de-ice fully, and anti-ice again if precipitation continues.',
        'If it turns colder and the colder band has a time that is not yet over, that time becomes the limit.',
      ),
    ],
  },
  {
    id: 'ninetyMinuteRule',
    title: '90-minute rule',
    summary: 'Extra time to take off when ice pellets stop within the allowance time.',
    paragraphs: citeGeneralInformation(
      18,
      'If the precipitation is over by the end of the allowance time and stays away, the fluid counts as effective until 90 minutes after anti-icing began.',
      'If the pellets fell with drizzle or rain, freezing or not, the temperature must not drop during those 90 minutes.',
      'Precipitation of any kind that returns after the allowance time, however briefly, calls for a new treatment.',
    ),
  },
  {
    id: 'genericTable',
    title: 'Generic table',
    summary: 'The worst case of all listed Type II or all listed Type IV fluids.',
    paragraphs: citeGeneralInformation(
      10,
      'Each cell holds the shortest time of any fluid of that type at that weather, temperature and mixture.',
      'Even with a generic table, the fluid has to be a listed one, and no thinner than its lowest on-wing viscosity.',
    ),
  },
  {
    id: 'brandTable',
    title: 'Brand (fluid-specific) table',
    summary: 'The times measured for one named Type II, III or IV product.',
    paragraphs: [
      ...citeTables(
        5,
        'Types II, III and IV have tables by brand. Type I has none: its tables differ by the material of the wing.',
      ),
      ...citeGeneralInformation(
        9,
        'Now and then 75/25 outlasts 100/0. That is no misprint: a little water makes some fluids more viscous.',
      ),
    ],
  },
  {
    id: 'adjustedTable',
    title: 'Adjusted table',
    summary: 'Shorter times for flaps or slats that are out from spraying to take-off.',
    paragraphs: [
      ...citeGeneralInformation(
        35,
        'Fluid drains faster from extended flaps and slats. If they are set for take-off before the treatment and stay there while taxiing, the adjusted tables are compulsory.',
      ),
      ...getFlapNotes('extended'),
    ],
  },
  {
    id: 'degreeSpecificTime',
    title: 'Degree-specific holdover time (DSHOT)',
    summary: 'A snow time for each single degree instead of a temperature band.',
    paragraphs: [
      ...citeGeneralInformation(
        32,
        'A standard table assumes the cold end of each band. Degree-specific times come from the same snow tests, worked out for every degree down to the LOUT.',
      ),
      ...DEGREE_SPECIFIC_NOTES,
      ...citeGeneralInformation(
        33,
        'For some fluids the database just repeats the standard time below −14 °C, or below −25 °C.',
      ),
      ...citeGeneralInformation(
        34,
        'An operator who uses them in an app should verify the values against the FAA’s database, yearly and after each update, and keep a record.',
      ),
    ],
  },
  {
    id: 'liquidWaterEquivalent',
    title: 'Liquid water equivalent (LWE)',
    summary: 'A precipitation rate expressed as the water that it would melt to.',
    paragraphs: [
      ...citeGeneralInformation(13, 'It is stated in g/dm²/h or mm/h: 10 g/dm²/h equals 1 mm/h.'),
      ...citeGeneralInformation(
        31,
        'An approved LWE system measures snow, freezing drizzle and light freezing rain, and derives a holdover time from the rate.',
      ),
      ...citeGeneralInformation(
        16,
        'Such a holdover time determination system (HOTDS) can also give a time in heavy snow, which the tables cannot.',
      ),
    ],
  },
  {
    id: 'electronicHoldoverTime',
    title: 'Electronic holdover time (eHOT)',
    summary: 'A holdover time read from an app such as this one.',
    paragraphs: citeGeneralInformation(
      32,
      'An operator can include an app in the winter operations plan that it submits for approval.',
      'If the device fails, or you doubt a figure, go back to the printed tables.',
    ),
  },
  {
    id: 'pilotAssessment',
    title: 'Pilot assessment of intensity',
    summary: 'When your own view of the weather may replace the report.',
    paragraphs: [
      ...citeGeneralInformation(
        24,
        'If you see heavier precipitation than reported, or another kind, use the time for what you see.',
        'Assume less than reported only if the report is plainly far off, you have asked for a new observation, and you follow your company’s coordination procedure.',
      ),
      ...citeGeneralInformation(
        25,
        'A lower assessment also needs enough light to see outside, and a pre-take-off check.',
      ),
    ],
  },
];
