import { decodeRunwayReports } from '../decodeRunwayReports';
import { summarizeReports } from './summarizeReports';

const createLine = (codes: string) => `01090455 01L ${codes} 100/100/100 NR/NR/NR ICE/ICE/ICE`;
const summarizeText = (text: string) =>
  summarizeReports(decodeRunwayReports(text, new Date('2027-01-09T05:30Z')).reports);

describe('summarizeReports', () => {
  it('takes code 0 as the lowest code', () => {
    expect(summarizeText(`ENGM ${createLine('3/0/1')}`).lowestCode).toBe(0);
  });

  it('has no lowest code when one code is unreadable', () => {
    expect(summarizeText(`ENGM ${createLine('5/X/5')}`).lowestCode).toBeNull();
  });

  it('ignores the filler codes of an unused runway', () => {
    const unusedRunway = '01090455 01R 0/0/0 NR/NR/NR NR/NR/NR NR/NR/NR RWY 01R NOT IN USE.';

    expect(summarizeText(`ENGM ${createLine('3/3/3')} ${unusedRunway}`).lowestCode).toBe(3);
  });

  it('ignores the codes of a superseded report', () => {
    const earlierLine = createLine('1/1/1').replace('0455', '0300');

    expect(summarizeText(`ENGM ${createLine('3/3/3')} ENGM ${earlierLine}`).lowestCode).toBe(3);
  });

  it('names the first three aerodromes and counts the rest', () => {
    const briefing = ['ENGM', 'ENBR', 'ENZV', 'ENTC', 'ENVA'].map(
      (aerodrome) => `${aerodrome} ${createLine('1/1/1')}`,
    );

    expect(summarizeText(briefing.join('\n')).title).toBe('ENGM, ENBR, ENZV +2');
  });
});
