import { decodeRunwayReports } from '../decodeRunwayReports';
import { describeRunway } from './describeRunway';

const NOW = new Date('2027-01-09T05:30:00Z');

const describeFirstRunway = (text: string) =>
  describeRunway(decodeRunwayReports(text, NOW).reports[0].runways[0]);

describe('describeRunway', () => {
  it('distinguishes an unreadable depth from one that is not reported', () => {
    const { sections } = describeFirstRunway('ENGM 01090455 01L 2/2/2 50/50/50 6/8 SLUSH/SLUSH/SLUSH');

    expect(sections[0].contaminants).toEqual([{ name: 'Slush', details: '50% · depth unreadable' }]);
  });

  it('keeps a North American depth in inches', () => {
    const { sections } = describeFirstRunway('RWY 15 FICON 3/3/3 90 PCT 1 1/2IN DRY SN');

    expect(sections[0].contaminants).toEqual([{ name: 'Dry snow', details: '90% · 1½ in' }]);
  });
});
