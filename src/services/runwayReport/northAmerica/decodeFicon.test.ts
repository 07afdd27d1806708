import { decodeRunwayReports } from '../decodeRunwayReports';

const NOW = new Date('2027-01-09T05:30:00Z');

const decodeAll = (text: string) => decodeRunwayReports(text, NOW).reports;
const decodeText = (body: string, endTime = '2701100410') =>
  decodeAll(`!BTV 01/044 BTV ${body} OBS AT 2701090410. 2701090410-${endTime}`)[0];

describe('a runway FICON', () => {
  it('decodes the code and layers of each third', () => {
    const { runways } = decodeText(
      'RWY 33 FICON 5/3/1 100 PCT WET, 40 PCT 1/4IN DRY SN AND 30 PCT COMPACTED SN, PATCHY ICE',
    );

    expect(runways[0].thirds).toMatchObject([
      { conditionCode: 5, layers: [{ coveragePercent: 100, depthInches: null, surface: 'WET' }] },
      {
        conditionCode: 3,
        layers: [
          { coveragePercent: 40, depthInches: 0.25, surface: 'DRY SN' },
          { coveragePercent: 30, surface: 'COMPACTED SN' },
        ],
      },
      { conditionCode: 1, layers: [{ isPatchy: true, surface: 'ICE' }] },
    ]);
  });

  it('applies one description without codes to all thirds', () => {
    const third = { conditionCode: null, layers: [{ depthInches: 0.125, surface: 'SLUSH OVER ICE' }] };

    expect(decodeText('RWY 15 FICON 1/8IN SLUSH OVER ICE').runways[0].thirds).toMatchObject([
      third,
      third,
      third,
    ]);
  });

  it('lists treatment, snowbanks, remainder and braking action separately', () => {
    const { runways } = decodeText(
      'RWY 15 FICON 5/5/5 100 PCT WET PLOWED 100FT WID 18IN BERMS REMAINDER 2IN DRY SN BA GOOD',
    );

    expect(runways[0].remarks.map(({ text }) => text)).toEqual([
      'Ploughed 100 ft wide',
      'Berms 18 in high',
      'Remaining width: 2 in dry snow',
      'Braking action good',
    ]);
  });

  it('reads the older wording', () => {
    expect(decodeAll('BTV RWY 15 FICON 5/5/5 100 PRCT WET OBSERVED AT 2701090410.')).toMatchObject([
      { aerodrome: 'BTV', observedAt: Date.parse('2027-01-09T04:10Z'), errors: [] },
    ]);
  });

  it.each([
    ['the stated end', '2701091000', '2027-01-09T10:00Z'],
    ['24 hours if the stated end is later', '2701200000', '2027-01-10T04:10Z'],
  ])('expires at %s', (_, endTime, expected) => {
    expect(decodeText('RWY 15 FICON 10 PCT ICE', endTime).expiresAt).toBe(Date.parse(expected));
  });

  it('expires at an end that is stated with the name of its month', () => {
    const [report] = decodeAll(
      'RWY 15 FICON 10 PCT ICE OBS AT 2701090410. 09 JAN 04:10 2027 UNTIL 09 JAN\n05:00 2027.',
    );

    expect(report.expiresAt).toBe(Date.parse('2027-01-09T05:00Z'));
  });

  it('does not read a year on the previous line as the aerodrome', () => {
    expect(decodeAll('CREATED: 09 JAN 04:10\n2027\nRWY 15 FICON 10 PCT ICE')[0].aerodrome).toBeNull();
  });

  it('is not part of a taxiway NOTAM on the previous line', () => {
    expect(decodeAll('TWY A EDGE LGT OBSC\nBTV RWY 15 FICON 1/1/1 100 PCT ICE')).toMatchObject([
      { aerodrome: 'BTV', movementArea: null, runways: [{ designator: '15' }] },
    ]);
  });

  it('does not apply a first third with its own treatment to the other thirds', () => {
    const { runways } = decodeText('RWY 15 FICON 5/1/1 100 PCT WET SANDED, 100 PCT ICE, 90 PCT ICE');

    expect(runways[0].thirds).toMatchObject([
      { layers: [] },
      { layers: [{ surface: 'ICE' }] },
      { layers: [{ surface: 'ICE' }] },
    ]);
  });

  it.each([
    ['conditionCodes', '5/8/5', 'RWY 15 FICON 5/8/5 100 PCT WET'],
    ['surface', '100 PCT WET SNW', 'RWY 15 FICON 5/5/5 100 PCT WET SNW'],
    ['surface', 'DRY, 50 PCT ICE', 'RWY 15 FICON 6/1/1 DRY, 50 PCT ICE'],
    ['runway', '51', 'RWY 51 FICON 5/5/5 100 PCT WET'],
  ])('flags %s %j', (field, rawText, body) => {
    expect(decodeText(body).errors).toMatchObject([{ field, rawText }]);
  });
});

describe('a taxiway or apron FICON', () => {
  it.each([
    'TWY C BTN TWY A AND RWY 15/33',
    'TWY C BTN TWY A AND\nRWY 15',
    'APRON NO. 2 DEICE PAD FOR RWY 33',
    'HOLDING BAY FOR RWY 33',
  ])('has no runway for %j', (subject) => {
    expect(decodeAll(`${subject} FICON ICE OBS AT 2701090410.`)).toMatchObject([{ runways: [] }]);
  });

  it('has no runway when it has codes and wraps before the runway that locates it', () => {
    expect(decodeAll('TWY C BTN TWY A AND\nRWY 15 FICON 1/1/1 100 PCT ICE')).toMatchObject([{ runways: [] }]);
  });

  it('describes the area and its condition', () => {
    expect(decodeText('TWY ALL FICON PATCHY ICE BA POOR')).toMatchObject({
      movementArea: 'All taxiways',
      remarks: [{ text: 'Patchy ice' }, { text: 'Braking action poor' }],
    });
  });
});

describe('a cancelled FICON', () => {
  it.each([
    'A0045/27 NOTAMC A0044/27\nA) KBTV\nB) 2701090500\nE) RWY 15 FICON 3/3/3 100 PCT 1/4I\nCANCELED',
    'BTV RWY 15 FICON 5/5/5 100 PCT WET OBS AT 2701090410. COND NOT MNT 27010\nCANCELED',
  ])('has no conditions and no errors: %j', (text) => {
    expect(decodeAll(text)).toMatchObject([{ status: 'cancellation', runways: [], errors: [] }]);
  });
});
