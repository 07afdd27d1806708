import { decodeRunwayReports } from '../decodeRunwayReports';
import { formatShareText } from './formatShareText';

const NOW = new Date('2027-01-09T05:30:00Z');
const WET_RUNWAY = '01L 5/5/5 100/100/100 NR/NR/NR WET/WET/WET';

const decodeText = (text: string) => decodeRunwayReports(text, NOW);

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
    expect(formatShareText(decodeText(`ENGM 01081200 ${WET_RUNWAY}`), NOW.getTime())).toContain(
      'EXPIRED 8 Jan 20:00 UTC',
    );
  });
});
