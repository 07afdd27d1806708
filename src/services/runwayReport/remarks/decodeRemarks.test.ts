import { decodeRemarks } from './decodeRemarks';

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
    ['AD CLSD DUE TO SN', 'closed', 'Aerodrome closed due to snow'],
    ['LDA RWY 09 REDUCED TO 1450', 'shortened', 'Landing distance available runway 09 reduced to 1450'],
    ['ALL TWYS DOWNGRADED', 'freeText', 'All taxiways downgraded'],
    ['ILS RWY 09 U/S', 'caution', 'ILS runway 09 unserviceable'],
    ['RWY 09 EXIT B3 CLSD', 'caution', 'Runway 09 exit B3 closed'],
    ['ICE NEAR SÄLEN HANGAR', 'freeText', 'Ice near sälen hangar'],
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

  it.each([
    ['RWY 04 LOOSE SAND ', 'RWY 09 CLOSED'],
    ['RWY 04 CONTAMINATION 50 PER CENT ', 'RWY 09 NOT IN USE'],
    ['DRIFTING SNOW ', 'RWY 09 REDUCED TO 1450'],
    ['RWY 04 DOWNGRADED ', 'RWY 09 UPGRADED'],
    ['RWY 04 CHEMICALLY TREATED, ', 'RWY 09 DOWNGRADED'],
    ['TWY A SANDED/', 'RWY 09 CLOSED'],
  ])('separates %j from the notice %j', (phrase, notice) => {
    expect(decodeRemarks(phrase + notice)[1]).toMatchObject({ rawText: notice });
  });

  it('merges the same grading of all three thirds', () => {
    const text = ['FIRST', 'SECOND', 'THIRD'].map((part) => `RWY 09 ${part} PART RWYCC UPGRADED`).join(' / ');

    expect(decodeRemarks(text)).toMatchObject([{ kind: 'upgraded', text: 'Runway 09: all codes upgraded' }]);
  });
});
