import { decodeRunwayReports } from '../decodeRunwayReports';

const NOW = new Date('2027-01-09T05:30:00Z');
const VALIDITY = 'VALID JAN 09 0400 - JAN 09 1200.';

const decodeText = (itemE: string) =>
  decodeRunwayReports(`A0102/27 NOTAMN\nA) CYOW B) 2701090405 C) 2701091205\nE) ${itemE}`, NOW).reports[0];

describe('an RSC', () => {
  it('keeps each direction in its reported order', () => {
    const { runways } = decodeText(
      `RSC 07 6/5/1 DRY, 50 PCT FROST, 80 PCT ICE. ${VALIDITY}\nRSC 25 1/5/6 80 PCT ICE, 50 PCT FROST, DRY. ${VALIDITY}`,
    );

    expect(runways).toMatchObject([
      { designator: '07', thirds: [{ conditionCode: 6 }, { conditionCode: 5 }, { conditionCode: 1 }] },
      { designator: '25', thirds: [{ conditionCode: 1 }, { conditionCode: 5 }, { conditionCode: 6 }] },
    ]);
  });

  it('has no thirds for a full-length report', () => {
    expect(decodeText(`RSC 04/22 90 PCT 1 1/2IN DRY SNOW ON TOP OF ICE. ${VALIDITY}`).runways).toMatchObject([
      {
        thirds: [],
        fullLengthLayers: [{ coveragePercent: 90, depthInches: 1.5, surface: 'DRY SNOW ON TOP OF ICE' }],
      },
    ]);
  });

  it('reads the cleared width', () => {
    expect(decodeText(`RSC 04/22 DRY. 120FT WIDTH. ${VALIDITY}`).runways).toMatchObject([
      { widthFeet: 120, remarks: [] },
    ]);
  });

  it('reads a validity that wraps before its dash', () => {
    expect(decodeText('RSC 04/22 DRY. VALID JAN 09 0400\n- JAN 10 0400.').expiresAt).toBe(
      Date.parse('2027-01-10T04:00Z'),
    );
  });

  it('reads a validity across New Year', () => {
    expect(decodeText('RSC 04/22 DRY. VALID DEC 31 2200 - JAN 01 0600.')).toMatchObject({
      observedAt: Date.parse('2026-12-31T22:00Z'),
      expiresAt: Date.parse('2027-01-01T06:00Z'),
    });
  });

  it.each([
    [
      '-9C .35/.30/.28 OBS AT 2701090355',
      'Friction index (CRFI) 0.35 / 0.30 / 0.28 at −9 °C, measured 9 Jan 03:55 UTC',
    ],
    ['NR/NR/NR', 'Friction index (CRFI) not reported'],
  ])('attaches CRFI %j to its runway', (reading, text) => {
    const { runways } = decodeText(
      `RSC 07 6/6/6 DRY, DRY, DRY. ${VALIDITY}\nADDN NON-GRF/TALPA INFO:\nCRFI 07 ${reading}.`,
    );

    expect(runways[0].remarks).toMatchObject([{ text }]);
  });

  it('keeps taxiway remarks apart from the runways', () => {
    expect(
      decodeText(`RSC 04/22 DRY. ${VALIDITY}\nADDN NON-GRF/TALPA INFO:\nRMK: TWY ECHO, 202701090350, ICE.`),
    ).toMatchObject({
      runways: [{ remarks: [] }],
      remarks: [{ text: 'Taxiway Echo, 9 Jan 03:50 UTC, ice' }],
    });
  });

  it.each(['CYUL MONTREAL', 'MONTREAL (CYUL)'])('excludes a runway after the heading %j', (heading) => {
    const { runways } = decodeText(`RSC 04/22 DRY. ${VALIDITY}\n${heading}\nRSC 10/28 DRY. ${VALIDITY}`);

    expect(runways).toMatchObject([{ designator: '04/22' }]);
  });

  it.each([
    ['conditionCodes', `RSC 07 6/6 DRY, DRY, DRY. ${VALIDITY}`],
    ['surface', `RSC 04/22 100 PCT DRY SONW. ${VALIDITY}`],
    ['validity', 'RSC 04/22 DRY. VALID JAN 39 0400 - JAN 09 1200.'],
    ['crfi', `RSC 04/22 DRY. ${VALIDITY} CRFI 04/22 -9C 35.`],
  ])('flags malformed %s', (field, itemE) => {
    expect(decodeText(itemE).errors).toMatchObject([{ field }]);
  });
});
