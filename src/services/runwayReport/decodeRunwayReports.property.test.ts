import fc from 'fast-check';
import { decodeRunwayReports } from './decodeRunwayReports';
import { SURFACE_CONDITIONS } from './snowtam/surfaceConditions';

const NOW = new Date('2027-01-09T05:30:00Z');
const PARAMETERS = { seed: 20270109, numRuns: 300 };

const third = fc.record({
  conditionCode: fc.integer({ min: 0, max: 6 }),
  coveragePercent: fc.constantFrom(null, 25, 50, 75, 100),
  depthMm: fc.option(fc.integer({ min: 3, max: 150 })),
  surfaceCondition: fc.constantFrom(null, ...SURFACE_CONDITIONS),
});
const runway = fc.record({
  designator: fc.constantFrom('01', '04L', '09R', '16C', '18'),
  widthMeters: fc.option(fc.integer({ min: 20, max: 60 })),
  thirds: fc.tuple(third, third, third),
});
const remark = fc.constantFrom('', 'DRIFTING SNOW.', 'TWY B POOR. ALL APRONS POOR.', 'ICE PATCHES ON TWY C.');

const snowtam = fc
  .tuple(fc.array(runway, { minLength: 1, maxLength: 4 }), remark, fc.boolean())
  .map(([runways, remarkText, hasItemLetters]) => {
    const lines = runways.map(({ designator, widthMeters, thirds }) => {
      const items = [
        '01090455',
        designator,
        thirds.map(({ conditionCode }) => conditionCode).join('/'),
        thirds.map(({ coveragePercent }) => coveragePercent ?? 'NR').join('/'),
        thirds.map(({ depthMm }) => String(depthMm ?? 'NR').padStart(2, '0')).join('/'),
        thirds.map(({ surfaceCondition }) => surfaceCondition ?? 'NR').join('/'),
        ...(widthMeters === null ? [] : [widthMeters]),
      ];
      return items.map((item, index) => (hasItemLetters ? `${'BCDEFGH'[index]}) ${item}` : item)).join(' ');
    });
    return { runways, text: `SWEN0149 ENGM 01090455 (SNOWTAM 0149 ENGM ${lines.join(' ')} ${remarkText})` };
  })
  // This text is valid with `WET` and with `WET ICE` as item G, so its line breaks are significant.
  .filter(({ text }) => !text.includes('/WET ICE PATCHES'));

function expectRunways(text: string, runways: object[]) {
  expect(decodeRunwayReports(text, NOW).reports).toMatchObject([{ aerodrome: 'ENGM', runways, errors: [] }]);
}

describe('a generated SNOWTAM', () => {
  it('decodes to the same values with any separator between its words', () => {
    const separators = fc.infiniteStream(
      fc.constantFrom(' ', '  ', '\n', '\r', '\r\n', ' \r\r\n', '\t', '\u00a0'),
    );

    fc.assert(
      fc.property(snowtam, separators, ({ text, runways }, stream) => {
        expectRunways(
          text.replace(/ /g, () => stream.next().value),
          runways,
        );
      }),
      PARAMETERS,
    );
  });

  it('decodes to the same values in any letter case', () => {
    fc.assert(
      fc.property(snowtam, fc.infiniteStream(fc.boolean()), ({ text, runways }, stream) => {
        expectRunways(
          text.replace(/[A-Z]/g, (letter) => (stream.next().value ? letter.toLowerCase() : letter)),
          runways,
        );
      }),
      PARAMETERS,
    );
  });
});

describe('decodeRunwayReports', () => {
  const fragment = fc.constantFrom(
    ...'SNOWTAM|ENGM|01090455|01L|5/5/5|NR/NR/NR|WET|SNOW|/|.|,|(|)|A)|B)|C)|E)|F)|T)|\n|RWY 15|FICON|RSC 07|VALID|FEB 30 0400|-|CRFI 07|OBS AT|2713450000|10 PCT|constructor'.split(
      '|',
    ),
  );

  it.each([
    ['arbitrary characters', fc.string({ unit: 'binary', size: 'medium' })],
    [
      'shuffled report fragments',
      fc.array(fragment, { size: 'medium' }).map((fragments) => fragments.join(' ')),
    ],
  ])('does not throw on %s', (_, texts) => {
    fc.assert(
      fc.property(texts, (text) => {
        expect(() => decodeRunwayReports(text, NOW)).not.toThrow();
      }),
      PARAMETERS,
    );
  });
});
