import { createFrozenClock } from '../../../../dev/fakes/createFakeClock';
import { SAMPLE_NOW_MS } from '../../../../dev/fakes/sampleRecords';
import { addSampleChange, createSampleSession } from '../../../../dev/fakes/sampleSession';
import { formatReport } from './formatReport';

describe('report', () => {
  it('lists each weather change with its time and result', () => {
    const session = addSampleChange(addSampleChange(createSampleSession(), 'snow', 'moderate'), 'hail', null);

    const { body } = formatReport(session, createFrozenClock(SAMPLE_NOW_MS));

    expect(body).toMatch(/WEATHER CHANGE 1\nEntered: 9 Jan 05:22 UTC.*Intensity: Moderate.*HOT: 0:25–0:55/s);
    expect(body).toMatch(/WEATHER CHANGE 2\n.*Weather: Hail.*HOT: None\. Take-off is not approved/s);
  });

  it('keeps the local time of the station after the device has changed time zone', () => {
    const { body } = formatReport(
      createSampleSession(),
      createFrozenClock(SAMPLE_NOW_MS, () => -300),
    );

    expect(body).toContain('Start: 9 Jan 05:12 UTC (9 Jan 06:12 local)');
  });

  it('leaves the mixture out of a Type I anti-icing code', () => {
    const session = createSampleSession({ fluidType: 'I', mixture: null });

    expect(formatReport(session, createFrozenClock(SAMPLE_NOW_MS)).body).toContain(
      'Anti-icing code: Type I / 06:12 local',
    );
  });
});
