import { decodeRemarks } from './decodeRemarks';
import { attachNotices } from './runwayNotices';

const attachRemarkText = (text: string, designators = ['04L', '04R']) =>
  attachNotices(
    designators.map((designator) => ({ designator, remarks: [] })),
    decodeRemarks(text),
  );

describe('attachNotices', () => {
  it('attaches a notice for the opposite direction to the same runway', () => {
    expect(attachRemarkText('RWY 22L NOT IN USE')).toMatchObject({
      runways: [{ remarks: [] }, { remarks: [{ kind: 'closed' }] }],
      remarks: [],
    });
  });

  it('keeps a notice for an unreported runway among the remarks', () => {
    expect(attachRemarkText('RWY 15 CLOSED').remarks).toMatchObject([{ kind: 'closed' }]);
  });

  it.each(['AD CLSD DUE TO SNOW', 'ALL RWYS CLOSED'])('attaches %j to every runway', (text) => {
    const closedRunway = { remarks: [{ kind: 'closed' }] };

    expect(attachRemarkText(text).runways).toMatchObject([closedRunway, closedRunway]);
  });

  it.each(['RWYCC DOWNGRADED', 'RWY CLOSED DUE TO SNOW'])('attaches %j to the only runway', (rawText) => {
    expect(attachRemarkText(rawText, ['04L']).runways).toMatchObject([{ remarks: [{ rawText }] }]);
  });

  it.each(['RWYCC DOWNGRADED ON RWY 15', 'RWY 04L ICE PATCHES RWY 15 DOWNGRADED'])(
    'does not attach %j to runway 04L',
    (text) => {
      expect(attachRemarkText(text, ['04L'])).toMatchObject({
        runways: [{ remarks: [] }],
        remarks: [{ kind: 'downgraded' }],
      });
    },
  );
});
