import { decodeRunwayReports, MAX_INPUT_LENGTH } from './decodeRunwayReports';

const NOW = new Date('2027-01-09T05:30:00Z');
const WET_LINE = '01090455 01L 5/5/5 100/100/100 NR/NR/NR WET/WET/WET';
const FICON = '!BTV 01/044 BTV RWY 15 FICON 5/5/5 100 PCT WET OBS AT 2701090410. 2701090410-2701100410';
const RSC = 'RSC 07/25 DRY. VALID JAN 09 0400 - JAN 09 1200.';

const decodeText = (text: string) => decodeRunwayReports(text, NOW);
const listAerodromes = (text: string) => decodeText(text).reports.map(({ aerodrome }) => aerodrome);

describe('decodeRunwayReports', () => {
  it('returns text without a report as otherText', () => {
    expect(decodeText('Crew bus at 0615')).toEqual({
      reports: [],
      otherText: ['CREW BUS AT 0615'],
      isTooLong: false,
    });
  });

  it('decodes input of exactly MAX_INPUT_LENGTH characters', () => {
    expect(listAerodromes(`ENGM ${WET_LINE}`.padEnd(MAX_INPUT_LENGTH))).toEqual(['ENGM']);
  });

  it('refuses input over MAX_INPUT_LENGTH characters', () => {
    expect(decodeText(`ENGM ${WET_LINE}`.padEnd(MAX_INPUT_LENGTH + 1))).toMatchObject({
      reports: [],
      isTooLong: true,
    });
  });

  it.each(['\n', ' '])('separates reports of all formats joined by %j', (separator) => {
    const legacy = '(SNOWTAM 0007 A) LOWI B) 01090400 C) 08 F) 4/4/4 H) 3/3/3)';
    const { reports } = decodeText([`ENGM ${WET_LINE}`, FICON, RSC, legacy].join(separator));

    expect(reports.map(({ format }) => format)).toEqual(['snowtam', 'ficon', 'rsc', 'legacySnowtam']);
    expect(reports.flatMap(({ errors }) => errors)).toEqual([]);
  });

  it('separates SNOWTAMs that have nothing but an aerodrome as header', () => {
    expect(listAerodromes(`ENGM ${WET_LINE} ESOW ${WET_LINE}`)).toEqual(['ENGM', 'ESOW']);
  });

  it.each([
    '+ RWY 01L CLSD',
    '-\nRWY 01L CLSD',
    'ENBR - FLESLAND\nRWY 01L CLSD',
    'A0012/27 NOTAMN\nA) ENBR B) 2701090400 C) 2701091000\nE) RWY 01L CLSD',
    'METAR ENGM 090450Z 01005KT 9999 M03/M05 Q1010',
  ])('ends a SNOWTAM at the next briefing entry %j', (entry) => {
    const { reports, otherText } = decodeText(`SNOWTAM\nENGM\n${WET_LINE}\n${entry}`);

    expect(reports).toMatchObject([{ remarks: [], runways: [{ remarks: [] }] }]);
    expect(otherText).toEqual([entry]);
  });

  it.each(['TWY A (NORTH) POOR.', 'ICE ON TWY M'])('ends a SNOWTAM at the parenthesis after %j', (remark) => {
    const { otherText } = decodeText(`(SNOWTAM 0001 ENGM ${WET_LINE} ${remark})\nFUEL 8200 KG`);

    expect(otherText).toEqual(['FUEL 8200 KG']);
  });

  it('does not take the aerodrome from an unrelated NOTAM before the report', () => {
    expect(listAerodromes(`A) CYOW B) 2701090400 C) 2701091000 E) TWY A CLSD\n${RSC}`)).toEqual([null]);
  });

  it('reads a report quoted in an e-mail', () => {
    expect(decodeText(`> SNOWTAM 0001\n> ENGM\n> ${WET_LINE}`).reports).toMatchObject([
      { aerodrome: 'ENGM', errors: [] },
    ]);
  });
});
