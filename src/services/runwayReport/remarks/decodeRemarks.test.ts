import { decodeRemarks } from './decodeRemarks';
import { attachNotices } from './runwayNotices';

describe('decodeRemarks', () => {
  it.each([
    ['RWY 22L REDUCED TO 1450.', 'shortened', 'Runway 22L reduced to 1450 m'],
    ['RWY 22 LDA REDUCED TO 1450', 'shortened', 'Runway 22 landing distance available reduced to 1450 m'],
    ['RWY 09 DRIFTING SNOW.', 'driftingSnow', 'Drifting snow on runway 09'],
    ['RWY 09 LOOSE SAND.', 'sand', 'Loose sand on runway 09'],
    ['RWY 09 CHEMICALLY TREATED.', 'treatment', 'Runway 09 chemically treated'],
    [
      'RWY 09 SNOWBANK LR19 FM CL.',
      'snowbank',
      'Snowbank on runway 09, 19 m left and right of the centre line',
    ],
    ['TWY A SNOW BANK.', 'snowbank', 'Snowbanks on taxiway A'],
    ['RWY 09 ADJ SNOW BANKS.', 'snowbank', 'High snowbanks beside runway 09'],
    ['TWYS K/M2 POOR.', 'caution', 'Taxiways K, M2 poor'],
    ['TWYS BA/SN/FM POOR.', 'caution', 'Taxiways BA, SN, FM poor'],
    ['ALL APRON POOR.', 'caution', 'All aprons poor'],
    ['RWY 09 SECOND PART RWYCC DOWNGRADED', 'downgraded', 'Runway 09 middle third: code downgraded'],
    ['RWY 09 UPGRADED', 'upgraded', 'Runway 09: code upgraded'],
    ['RWY 09/27 AND APN W CLSD', 'closed', 'Runway 09/27 and apron W closed'],
    ['RWY 09 EXIT B3 CLSD', 'caution', 'Runway 09 exit B3 closed'],
    ['FROSEN RUTS BTN THR AND TWY C', 'freeText', 'Frosen ruts between threshold and taxiway C'],
  ])('converts %j to plain English', (rawText, kind, text) => {
    expect(decodeRemarks(rawText)).toMatchObject([{ kind, text }]);
  });

  it.each([
    'TWY A CLOSED. RWY 09 CLOSED.',
    'REMARK/ TWY A CLOSED / RWY 09 CLOSED',
    'TWY A CLOSED RWY 09 CLOSED',
  ])('splits %j into two remarks', (text) => {
    expect(decodeRemarks(text).map(({ rawText }) => rawText)).toEqual(['TWY A CLOSED', 'RWY 09 CLOSED']);
  });

  it('merges the same grading of all three thirds', () => {
    const text = ['FIRST', 'SECOND', 'THIRD'].map((part) => `RWY 09 ${part} PART RWYCC UPGRADED`).join(' / ');

    expect(decodeRemarks(text)).toMatchObject([{ kind: 'upgraded', text: 'Runway 09: all codes upgraded' }]);
  });
});

describe('attachNotices', () => {
  const attachRemarkText = (text: string) =>
    attachNotices(
      [
        { designator: '04L', remarks: [] },
        { designator: '04R', remarks: [] },
      ],
      decodeRemarks(text),
    );

  it('attaches a notice for the opposite direction to the same runway', () => {
    expect(attachRemarkText('RWY 22L NOT IN USE')).toMatchObject({
      runways: [{ remarks: [] }, { remarks: [{ kind: 'closed' }] }],
      remarks: [],
    });
  });

  it('keeps a notice for an unreported runway among the remarks', () => {
    expect(attachRemarkText('RWY 15 CLOSED').remarks).toMatchObject([{ kind: 'closed' }]);
  });
});
