import { decodeRunwayReports } from '../decodeRunwayReports';
import { describeRunways } from './describeRunways';
import { formatShareText } from './formatShareText';
import { findSupersededReports } from './findSupersededReports';
import { formatReportAge, getFreshness } from './reportAge';

const NOW = new Date('2027-01-09T05:30:00Z');
const WET = '01L 5/5/5 100/100/100 NR/NR/NR WET/WET/WET';

const decodeText = (text: string) => decodeRunwayReports(text, NOW);
const describeFirstRunway = (text: string) => describeRunways(decodeText(text).reports[0])[0];

describe('describeRunways', () => {
  it('distinguishes an unreadable depth from one that is not reported', () => {
    const { sections } = describeFirstRunway('ENGM 01090455 01L 2/2/2 50/50/50 6/8 SLUSH/SLUSH/SLUSH');

    expect(sections[0].contaminants).toEqual([{ name: 'Slush', details: '50% · depth unreadable' }]);
  });

  it('keeps a North American depth in inches', () => {
    const { sections } = describeFirstRunway('RWY 15 FICON 3/3/3 90 PCT 1 1/2IN DRY SN');

    expect(sections[0].contaminants).toEqual([{ name: 'Dry snow', details: '90% · 1½ in' }]);
  });
});

describe('the age of a report', () => {
  const validity = {
    observedAt: Date.parse('2026-12-31T23:40Z'),
    expiresAt: Date.parse('2027-01-01T07:40Z'),
  };

  it('is counted across New Year', () => {
    expect(formatReportAge(validity, Date.parse('2027-01-01T00:14Z'))).toBe('34 min old');
  });

  it.each([
    ['current', '2027-01-01T07:39Z'],
    ['expired', '2027-01-01T07:40Z'],
    ['future', '2026-12-31T22:00Z'],
  ])('is %s at %s', (expected, now) => {
    expect(getFreshness(validity, Date.parse(now))).toBe(expected);
  });
});

describe('findSupersededReports', () => {
  it('finds the earlier SNOWTAM of the same aerodrome', () => {
    const { reports } = decodeText(`ENGM 01090455 ${WET} ENGM 01090300 ${WET} ENBR 01090200 ${WET}`);

    expect([...findSupersededReports(reports)]).toEqual([reports[1]]);
  });

  it.each(['01090455', '01090355'])(
    'finds the SNOWTAM that a correction with the time %s replaces',
    (time) => {
      const { reports } = decodeText(
        `(SNOWTAM 0007 ENGM 01090455 ${WET}) SWEN0007 ENGM ${time} COR (SNOWTAM 0007 ENGM ${time} ${WET})`,
      );

      expect([...findSupersededReports(reports)]).toEqual([reports[0]]);
    },
  );

  it('finds a FICON that a later NOTAM cancels', () => {
    const items = 'A) KBTV B) 2701090410 E) RWY 15 FICON 10 PCT ICE OBS AT 2701090410.';
    const { reports } = decodeText(`A0044/27 NOTAMN ${items}\nA0045/27 NOTAMC A0044/27 ${items}`);

    expect([...findSupersededReports(reports)]).toEqual([reports[0]]);
  });
});

describe('formatShareText', () => {
  it('lists the decoded values and the original message', () => {
    const message =
      'SNOWTAM 0149 ENGM 01090455 01L 6/5/2 NR/100/50 NR/03/12 DRY/WET SNOW/SLUSH 35 TWY B POOR.';

    expect(formatShareText(decodeText(message), NOW.getTime()).split('\n')).toEqual([
      'ENGM · SNOWTAM 0149',
      '',
      'Runway 01L',
      'Observed 9 Jan 04:55 UTC. Valid until 9 Jan 12:55 UTC',
      'First third: Code 6 (As dry). Dry',
      'Middle third: Code 5 (Good). Wet snow, 100% · 3 mm or less',
      'Last third: Code 2 (Medium to poor). Slush, 50% · 12 mm',
      'Width the codes apply to: 35 m',
      '',
      '- Taxiway B poor',
      '',
      'Original message:',
      message,
    ]);
  });

  it('marks an expired runway', () => {
    expect(formatShareText(decodeText(`ENGM 01081200 ${WET}`), NOW.getTime())).toContain(
      'EXPIRED 8 Jan 20:00 UTC',
    );
  });
});
