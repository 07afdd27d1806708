import { addSampleChange, createSampleSession } from '../../../dev/fakes/sampleSession';
import { getNextStep } from './nextStep';

const LAUNCH = { fluidId: 'clariant-safewing-mp-iv-launch' };

describe('next step', () => {
  const snow = createSampleSession(LAUNCH);
  const icePellets = createSampleSession({ ...LAUNCH, weather: 'icePellets' });

  it.each([
    ['hail', addSampleChange(snow, 'hail', null), /^Take-off is not approved/],
    ['heavy ice pellets', addSampleChange(snow, 'icePellets', 'heavy'), /^Take-off is not approved/],
    [
      'moderate freezing rain',
      addSampleChange(snow, 'freezingRain', 'moderate'),
      /^Take-off is not approved/,
    ],
    [
      'hail that follows heavy snow',
      addSampleChange(addSampleChange(snow, 'snow', 'heavy'), 'hail', null),
      /^Take-off is not approved/,
    ],
    ['a temperature below the LOUT', addSampleChange(snow, 'snow', 'light', -35), /^No holdover time exists/],
    [
      'ice pellets that turned to snow',
      addSampleChange(icePellets, 'snow', 'light'),
      /an inspection cannot extend/,
    ],
    ['an FAA time', snow, /^Do a contamination check/],
    ['an EASA time', createSampleSession({ authority: 'EASA' }), /^Do a contamination check/],
    [
      'a TC Type I time of over 20 minutes',
      createSampleSession({
        authority: 'TC',
        fluidType: 'I',
        mixture: null,
        weather: 'activeFrost',
        intensity: null,
      }),
      /^Treat the aircraft again\.$/,
    ],
    [
      'a TC time of under 20 minutes',
      createSampleSession({ authority: 'TC', weather: 'freezingRain' }),
      /^Treat the aircraft again\.$/,
    ],
    [
      'a TC time of 20 minutes',
      createSampleSession({ authority: 'TC', weather: 'snowWithFreezingFog' }),
      /^Do one inspection/,
    ],
  ])('follows the rule for %s', (_case, session, expected) => {
    expect(getNextStep(session).instruction).toMatch(expected);
  });

  it('gives the 90-minute rule after an allowance time', () => {
    expect(getNextStep(icePellets).detail).toMatch(/90 minutes after the start/);
  });

  it('withholds the 90-minute rule from a session that also had a holdover time', () => {
    expect(getNextStep(addSampleChange(snow, 'icePellets', 'light')).detail).toBeUndefined();
  });

  it('adds the temperature condition to the 90-minute rule after freezing drizzle', () => {
    const session = addSampleChange(icePellets, 'icePelletsWithFreezingDrizzle', 'light');

    expect(getNextStep(session).detail).toMatch(/temperature has not fallen/);
  });
});
