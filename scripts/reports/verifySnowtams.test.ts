import { compareSnowtam } from './verifySnowtams';

const expected = {
  aerodrome: 'ENGM',
  runways: [
    {
      time: '01090455',
      runway: '01L',
      codes: ['5', '5', '3'],
      coverage: ['100', '100', '50'],
      depth: ['NR', 'NR', '06'],
      contaminant: ['WET', 'WET', 'WET SNOW'],
      width: null,
    },
  ],
};

const compareCodes = (codes: string) =>
  compareSnowtam({ raw: `ENGM 01090455 01L ${codes} 100/100/50 NR/NR/06 WET/WET/WET SNOW`, expected });

describe('compareSnowtam', () => {
  it('accepts a decode that equals the expected values', () => {
    expect(compareCodes('5/5/3')).toEqual({ isFullyDecoded: true, wrongValueCount: 0 });
  });

  it('counts a differing value as wrong', () => {
    expect(compareCodes('5/5/5')).toEqual({ isFullyDecoded: false, wrongValueCount: 1 });
  });

  it('counts a flagged value as missing, not as wrong', () => {
    expect(compareCodes('5/5/9')).toEqual({ isFullyDecoded: false, wrongValueCount: 0 });
  });
});
