import { loadBundledDataset } from '../dataset/loadBundledDataset';
import { decodeMetar, type MetarReport } from './decodeMetar';
import { getMetarCautions } from './getMetarCautions';
import { suggestConditions } from './suggestConditions';

const NOW = new Date('2027-01-09T11:35:00Z');

it.each([
  ['4000 FZRASN M02/M03', ['takeOffNotApproved']],
  ['4000 +SHGS M02/M03', ['takeOffNotApproved']],
  ['4000 -FZRASN M02/M03', []],
  ['4000 -SN BR 00/M01', ['freezingMist']],
  ['4000 -SN BR 01/M01', []],
  ['4000 -SN DRSN M02/M03', ['blowingSnow']],
  ['4000 1200NE -SN M02/M03', ['lowerDirectionalVisibility']],
  ['2SM -SN M02/M03 RMK FZRANO', ['freezingRainSensorOff']],
])('for "%s" returns %j', (groups, expectedCautions) => {
  const report = decodeMetar(`EFHK 091120Z 27012KT ${groups}`, NOW) as MetarReport;
  const { outcome } = suggestConditions(loadBundledDataset('FAA'), report, { lighting: 'night' });

  expect(getMetarCautions(report, outcome)).toEqual(expectedCautions);
});
