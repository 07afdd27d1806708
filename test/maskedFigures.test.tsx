import { LIGHT_SNOW } from '../dev/fakes/sampleRecords';
import { renderApp } from './renderApp';
import { getLabel, getText, listHostElements, sweepScreens } from './screenSweep';

describe('a holdover figure in a text or label', () => {
  const BRAND_ID = 'clariant-safewing-mp-iv-launch';
  /** For example "0:55", "55 to 110 min" and "25 min". */
  const FIGURE_PATTERN = /\b\d{1,2}:\d\d\b(?!\s(UTC|local))|\d\smin/;
  /** The notes state this general rule for allowance times, which is no table figure. */
  const NINETY_MINUTE_RULE = /(until|those) 90\sminutes/;
  const RESULT_STEPS = [/^Notes/, /^Open Table/];

  function listFigures() {
    return listHostElements()
      .flatMap((element) => [element.type === 'Text' && getText(element), getLabel(element)])
      .filter((text) => text && FIGURE_PATTERN.test(text.replace(NINETY_MINUTE_RULE, '')));
  }

  it('is found with a subscription', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    expect(listFigures()).toEqual(
      expect.arrayContaining(['0:55–1:50', expect.stringContaining('55 to 110')]),
    );
  });

  it.each([
    ['a holdover time', {}],
    ['a holdover time on a tablet', { deviceName: 'tabletLandscape' }],
    ['a degree-specific time', { settings: { isDegreeSpecificAllowed: true } }],
    ['a frost time', { conditions: { temperatureC: -3, weather: 'activeFrost' } }],
    [
      'an allowance time',
      { conditions: { ...LIGHT_SNOW, weather: 'icePellets' }, fluid: { fluidId: BRAND_ID } },
    ],
  ])('is absent without a subscription for %s', async (_description, options) => {
    await renderApp({ conditions: LIGHT_SNOW, favouriteIds: [BRAND_ID], entitlement: null, ...options });

    expect(await sweepScreens(RESULT_STEPS, listFigures)).toEqual([]);
  });
});
