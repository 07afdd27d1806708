import { decodeRunwayReports } from '../decodeRunwayReports';

const NOW = new Date('2027-01-09T05:30:00Z');

const decodeText = (items: string) =>
  decodeRunwayReports(`(SNOWTAM 0007 A) LOWI B) 01090400 C) 08 ${items})`, NOW).reports[0];

describe('a SNOWTAM in the old format', () => {
  it('decodes deposits, depth and friction without a condition code', () => {
    const report = decodeText('F) 5/47/NIL G) 04/10/XX H) 5/2/9');

    expect(report.format).toBe('legacySnowtam');
    expect(report.runways[0].thirds).toEqual([
      { deposits: ['wet snow'], depthMm: 4, friction: 'good' },
      { deposits: ['dry snow', 'ice'], depthMm: 10, friction: 'medium to poor' },
      { deposits: ['clear and dry'], depthMm: null, friction: 'unreliable' },
    ]);
  });

  it('reads two digits in item H as a measured coefficient', () => {
    expect(decodeText('F) 7/7/7 H) 31/28/25 SKH').runways[0].thirds).toMatchObject([
      { friction: '0.31' },
      { friction: '0.28' },
      { friction: '0.25 SKH' },
    ]);
  });

  it('applies item B to a second runway that has no time of its own', () => {
    expect(decodeText('F) 2/2/2 C) 13 F) 2/2/2').runways[1]).toMatchObject({
      designator: '13',
      observedAt: Date.parse('2027-01-09T04:00Z'),
      expiresAt: Date.parse('2027-01-10T04:00Z'),
    });
  });

  it('treats item letters inside item T as a remark', () => {
    const report = decodeText('F) 2/2/2 T) APN F)48 H)1');

    expect(report.runways[0].thirds[0]).toMatchObject({ deposits: ['wet'], friction: null });
    expect(report.remarks).toMatchObject([{ text: 'Apron dry snow over compacted snow, friction poor' }]);
  });

  it('reads a runway that follows item T', () => {
    expect(decodeText('F) 2/2/2 T) SANDED C) 13 F) 7/7/7').runways).toMatchObject([
      { designator: '08' },
      { designator: '13' },
    ]);
  });

  it('describes the cleared length as a shortened runway', () => {
    expect(decodeText('D) 1600 F) 4/4/4').runways[0].remarks).toMatchObject([
      { kind: 'shortened', text: 'Cleared length in metres: 1600' },
    ]);
  });

  it('flags a malformed item F', () => {
    expect(decodeText('F) 4/4 H) 3/3/3').errors).toMatchObject([{ field: 'F', rawText: '4/4' }]);
  });
});
