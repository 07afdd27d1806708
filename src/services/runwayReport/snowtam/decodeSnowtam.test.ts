import { decodeRunwayReports } from '../decodeRunwayReports';
import type { SnowtamReport } from '../runwayReportTypes';

const NOW = new Date('2027-01-09T05:30:00Z');
const ITEMS = {
  A: 'ENGM',
  B: '01090455',
  C: '01L',
  D: '5/3/0',
  E: '100/75/50',
  F: 'NR/06/12',
  G: 'WET/WET SNOW/DRY SNOW ON TOP OF ICE',
  H: '35',
};
const RUNWAY_LINE = Object.values(ITEMS).slice(1).join(' ');
const RUNWAY = {
  designator: '01L',
  observedAt: Date.parse('2027-01-09T04:55Z'),
  widthMeters: 35,
  thirds: [
    { conditionCode: 5, coveragePercent: 100, depthMm: null, surfaceCondition: 'WET' },
    { conditionCode: 3, coveragePercent: 75, depthMm: 6, surfaceCondition: 'WET SNOW' },
    { conditionCode: 0, coveragePercent: 50, depthMm: 12, surfaceCondition: 'DRY SNOW ON TOP OF ICE' },
  ],
};

function decodeText(text: string) {
  const { reports } = decodeRunwayReports(text, NOW);
  expect(reports.map(({ format }) => format)).toEqual(['snowtam']);
  return reports[0] as SnowtamReport;
}

const decodeWith = (items: Partial<typeof ITEMS>) =>
  decodeText(`SNOWTAM 0149 ${Object.values({ ...ITEMS, ...items }).join(' ')}`);
const listValues = (report: SnowtamReport, key: keyof (typeof RUNWAY.thirds)[0]) =>
  report.runways[0].thirds.map((third) => third[key]);

describe('a well-formed SNOWTAM', () => {
  it.each([
    [
      'with transport lines and heading',
      `GG ENZZSNXX\n090500 ENGMYNYX\nSWEN0149 ENGM 01090455\n(SNOWTAM 0149\nENGM\n${RUNWAY_LINE})`,
    ],
    ['without the opening parenthesis', `SNOWTAM 0149\nENGM\n${RUNWAY_LINE}\n)`],
    ['between teletype control characters', `\u0002ENGM\r\r\n${RUNWAY_LINE}\u0003`],
    ['without the keyword', `ENGM\n${RUNWAY_LINE}`],
    [
      'inside a NOTAM',
      `(0031/27 NOTAMN\nQ)ENOR/QMRXX/IV/NBO/A/000/999/\nA)ENGM B)2701090500 C)2701091255\nE)SNOWTAM\n${RUNWAY_LINE}\n\nRWY 01L // .)`,
    ],
    [
      'with item letters',
      `(SNOWTAM 0149 ${Object.entries(ITEMS)
        .map(([letter, text]) => `${letter})${text}`)
        .join(' ')})`,
    ],
    ['with lost line breaks', `SNOWTAM 0149ENGM${RUNWAY_LINE.replace('SNOW ON', 'SNOWON')}`],
    [
      'with line breaks inside values',
      `ENGM\n${RUNWAY_LINE.replace('06/12', '06/1\n2').replace('DRY SNOW', 'DRY SN\nOW')}`,
    ],
    ['with spaces around slashes', `ENGM\n${RUNWAY_LINE.replace(/\//g, ' / ')}`],
    [
      'across a page break',
      `SNOWTAM\n09 JAN 2027 04:55 FROM:\nENGM\fPage of 3 9\nB0101/27\nENGM\n${RUNWAY_LINE}`,
    ],
    ['with a page break in item G', `ENGM\n${RUNWAY_LINE.replace(' ON TOP', '\fPage 3 of 9\nON TOP')}`],
  ])('decodes %s', (_, text) => {
    expect(decodeText(text)).toMatchObject({ aerodrome: 'ENGM', runways: [RUNWAY], remarks: [], errors: [] });
  });

  it('gives each runway its own eight hours of validity', () => {
    const { runways } = decodeText(`ENGM ${RUNWAY_LINE} 01082010 01R 6/6/6 NR/NR/NR NR/NR/NR DRY/DRY/DRY`);

    expect(runways.map(({ expiresAt }) => expiresAt)).toEqual([
      Date.parse('2027-01-09T12:55Z'),
      Date.parse('2027-01-09T04:10Z'),
    ]);
  });

  it('takes the year from the surrounding NOTAM', () => {
    const { observedAt } = decodeText(`A)ENGM B)2501090500 C)2501091255 E)SNOWTAM ${RUNWAY_LINE}`);

    expect(observedAt).toBe(Date.parse('2025-01-09T04:55Z'));
  });

  it.each(['ENGM', 'TAXI WITH CARE'])('stays one report with %j between its runway lines', (text) => {
    expect(decodeText(`(SNOWTAM 0149 ENGM ${RUNWAY_LINE}\n${text}\n${RUNWAY_LINE})`).runways).toHaveLength(2);
  });

  it('stays one report when the aerodrome is repeated before another runway', () => {
    const { runways } = decodeText(`ENGM\n${RUNWAY_LINE}\nENGM\n${RUNWAY_LINE.replace('01L', '01R')}`);

    expect(runways).toMatchObject([{ designator: '01L' }, { designator: '01R' }]);
  });

  it.each(['ALL TWYS POOR (EXC TWY B)', 'APRON (STAND K) POOR'])(
    'does not read the name in %j as an item letter',
    (rawText) => {
      expect(decodeText(`(SNOWTAM 0149 ENGM ${RUNWAY_LINE} ${rawText}.)`).remarks).toMatchObject([
        { rawText },
      ]);
    },
  );

  it('marks a correction', () => {
    expect(decodeText(`COR\nENGM\n${RUNWAY_LINE}`).status).toBe('correction');
  });

  it('does not read a time or codes inside a remark as a runway line', () => {
    const report = decodeText(
      `ENGM ${RUNWAY_LINE} REMARK/ RWY 01L NEXT PLANNED ASSESSMENT 01090900 UTC / RWY 01L TAKEOFF SIGNIFICANT CONTAMINANT THIN RWYCC 5/5/5.`,
    );

    expect(report.runways).toMatchObject([RUNWAY]);
  });
});

describe('omitted items', () => {
  it.each([
    ['E and F', { E: '', F: '' }, [null, null, null], [null, null, null]],
    ['E', { E: '' }, [null, null, null], [null, 6, 12]],
    ['F', { F: '' }, [100, 75, 50], [null, null, null]],
    ['E before a lettered F', { E: '', F: 'F) 50/50/50' }, [null, null, null], [50, 50, 50]],
  ])('decodes a line without %s', (_, items, coverages, depths) => {
    const report = decodeWith(items);

    expect(report.errors).toEqual([]);
    expect(listValues(report, 'coveragePercent')).toEqual(coverages);
    expect(listValues(report, 'depthMm')).toEqual(depths);
  });

  it('flags a single triple that can be coverage or depth', () => {
    const report = decodeWith({ E: '50/50/50', F: '', G: 'DRY SNOW/DRY SNOW/DRY SNOW' });

    expect(report.errors).toMatchObject([{ field: 'E', rawText: '50/50/50' }]);
    expect(listValues(report, 'coveragePercent')).toEqual([null, null, null]);
  });
});

describe('the end of item G', () => {
  it.each([
    ['WET SNOW DRIFTING SNOW', 'WET SNOW', 'DRIFTING SNOW'],
    ['DRYREMARK/ TWY A ICY', 'DRY', 'TWY A ICY'],
    ['WET\nICE PATCHES ON TWY A', 'WET', 'ICE PATCHES ON TWY A'],
    ['WET\nSNOW BANKS ON TWY A', 'WET', 'SNOW BANKS ON TWY A'],
    ['WET\nICE\nTWY A POOR', 'WET ICE', 'TWY A POOR'],
    ['WET 40/42/45 SKH', 'WET', '40/42/45 SKH'],
    ['WET S) 40', 'WET', '40'],
    ['WET\n\nSNOW ON SHOULDERS', 'WET', 'SNOW ON SHOULDERS'],
    ['WET TAXI WITH CAUTION', 'WET', 'TAXI WITH CAUTION'],
    ['WET 20 KT CROSSWIND', 'WET', '20 KT CROSSWIND'],
    ['WET ICE PATCHES ON TWY A', 'WET', 'ICE PATCHES ON TWY A'],
    ['WET SNOW\nCLEARING IN PROGRESS', 'WET SNOW', 'CLEARING IN PROGRESS'],
    ['WET ICE\nRUTS ON TWY A', 'WET ICE', 'RUTS ON TWY A'],
    ['WET 50 PCT OF APRON ICY', 'WET', '50 PCT OF APRON ICY'],
  ])('splits %j into surface and remark', (text, surface, remark) => {
    const report = decodeWith({ G: `WET/WET/${text}`, H: '' });

    expect(listValues(report, 'surfaceCondition')).toEqual(['WET', 'WET', surface]);
    expect(report.remarks).toMatchObject([{ rawText: remark }]);
  });

  it.each([
    'DRY SONW',
    'DRY\nSONW',
    'WET SN',
    'WET GRAVEL',
    'DRY\nFLIGHT BRIEFING\nSNOW',
    'DRY SNOW ON',
    'DRY SNOW ON TOP OF IEC',
    'SLUSH ON TOP OF ICE',
  ])('does not shorten %j to a valid phrase', (text) => {
    expect(listValues(decodeWith({ G: `WET/WET/${text}` }), 'surfaceCondition')).toEqual([
      'WET',
      'WET',
      null,
    ]);
  });

  it.each([' ', '\n'])('flags a last third that may repeat the middle one, split by %j', (separator) => {
    const { errors } = decodeWith({ G: `ICE/DRY SNOW/DRY${separator}SNOW IN PATCHES`, H: '' });

    expect(errors).toMatchObject([{ field: 'G', rawText: 'ICE/DRY SNOW/DRY SNOW IN PATCHES' }]);
  });

  it('does not read a misspelt last word as the aerodrome of the next line', () => {
    expect(decodeWith({ G: 'WET/WET/DRY SONW', H: `\n${RUNWAY_LINE}` }).runways).toHaveLength(2);
  });
});

describe('a malformed item', () => {
  it.each([
    ['A', 'EN6M'],
    ['B', '13450455'],
    ['B', '0109045'],
    ['C', '47'],
    ['C', '1X'],
    ['D', '5/7/0'],
    ['D', '5/3'],
    ['D', '5/3/'],
    ['D', '5/3/2/1'],
    ['D', '5-3-0'],
    ['D', '5 3 0'],
    ['D', 'ABC'],
    ['D', 'X/Y/Z'],
    ['D', ''],
    ['E', '100/60/50'],
    ['E', '100/75'],
    ['F', 'NR/O6/12'],
    ['F', 'XX/XX/XX'],
    ['F', 'NIL/NIL/NIL'],
    ['G', 'WET/DRY SONW/ICE'],
    ['G', 'WET/WET'],
    ['H', '3X'],
    ['H', '4500'],
  ])('flags only item %s when it is %j', (field, rawText) => {
    expect(decodeWith({ [field]: rawText }).errors).toMatchObject([{ field, rawText }]);
  });

  it('leaves the other items decoded', () => {
    const thirds = RUNWAY.thirds.map((third) => ({ ...third, conditionCode: null }));

    expect(decodeWith({ D: '5/3' }).runways).toMatchObject([{ ...RUNWAY, thirds }]);
  });

  it('keeps the readable thirds of the item', () => {
    expect(listValues(decodeWith({ D: '5/7/0' }), 'conditionCode')).toEqual([5, null, 0]);
  });

  it('does not take a width from text after an unreadable item G', () => {
    expect(decodeWith({ G: 'WET/WET/WET RYW 19 CLOSED', H: '' }).runways[0].widthMeters).toBeNull();
  });

  it('flags a malformed aerodrome between two runway lines', () => {
    expect(decodeText(`ENGM ${RUNWAY_LINE}\nEN8R\n${RUNWAY_LINE}`).errors).toEqual([
      { field: 'A', rawText: 'EN8R' },
    ]);
  });

  it('flags an item A that contradicts the heading', () => {
    const { errors } = decodeText(`SWEN0149 ENBR 01090455 (SNOWTAM 0149 ENGM ${RUNWAY_LINE})`);

    expect(errors).toEqual([{ field: 'A', rawText: 'ENGM' }]);
  });
});
