import { decodeRunwayReports } from '../decodeRunwayReports';
import { findSupersededReports } from './findSupersededReports';

const NOW = new Date('2027-01-09T05:30:00Z');
const WET_RUNWAY = '01L 5/5/5 100/100/100 NR/NR/NR WET/WET/WET';

const decodeText = (text: string) => decodeRunwayReports(text, NOW);

describe('findSupersededReports', () => {
  it('finds the earlier SNOWTAM of the same aerodrome', () => {
    const { reports } = decodeText(
      `ENGM 01090455 ${WET_RUNWAY} ENGM 01090300 ${WET_RUNWAY} ENBR 01090200 ${WET_RUNWAY}`,
    );

    expect([...findSupersededReports(reports)]).toEqual([reports[1]]);
  });

  it.each(['01090455', '01090355'])(
    'finds the SNOWTAM that a correction with the time %s replaces',
    (time) => {
      const { reports } = decodeText(
        `(SNOWTAM 0007 ENGM 01090455 ${WET_RUNWAY}) SWEN0007 ENGM ${time} COR (SNOWTAM 0007 ENGM ${time} ${WET_RUNWAY})`,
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
