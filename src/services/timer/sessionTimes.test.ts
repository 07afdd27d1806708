import { addSampleChange, createSampleSession } from '../../../dev/fakes/sampleSession';
import { getSessionRange } from './sessionTimes';

describe('range', () => {
  it('keeps the lowest minimum and the lowest maximum separately', () => {
    const fifteenToThirty = createSampleSession({ weather: 'freezingRain' });
    const thenTwentyToTwentyFive = addSampleChange(fifteenToThirty, 'freezingRain', 'light', -4);

    expect(getSessionRange(thenTwentyToTwentyFive)).toEqual({ minMinutes: 15, maxMinutes: 25 });
  });
});
