import { fireEvent, screen } from '@testing-library/react-native';

import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { getResultCard, typeTemperature } from '../../../test/calculatorActions';
import { flushTimers, renderApp, restartApp, setDevice } from '../../../test/renderApp';
import { enterText, pressControl } from '../../../test/userActions';
import { LIGHT_THEME } from '../../components/theme/tokens';

const LAUNCH_ID = 'clariant-safewing-mp-iv-launch';

const LIST_HEIGHT = 600;

function createLayoutEvent(height: number) {
  return { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } };
}

/** By default only the first row shows below the inputs. A favourite takes that row. */
async function layOutOverview(inputsHeight = LIST_HEIGHT - 50) {
  fireEvent(screen.getByLabelText('Weather'), 'layout', createLayoutEvent(inputsHeight));
  fireEvent(screen.getByLabelText('All fluids'), 'layout', createLayoutEvent(LIST_HEIGHT));
  fireEvent(screen.getByLabelText('All fluids'), 'contentSizeChange', 390, inputsHeight);
  await flushTimers(100);
}

describe('result card', () => {
  it('shows the range, table and page after the temperature and three taps', async () => {
    await renderApp();

    await typeTemperature('-3');
    await pressControl('radio', 'Snow');
    await pressControl('radio', 'Night');
    await pressControl('radio', /^Light/);

    expect(getResultCard().getByText('0:55–1:50')).toBeOnTheScreen();
    expect(getResultCard().getByText('55 to 110 min · Table 20, p. 33')).toBeOnTheScreen();
  });

  it.each([
    ['Set the temperature', { temperatureC: null }],
    ['Choose the weather', { weather: null }],
    ['Choose day or night', { lighting: null }],
    ['Choose the intensity', { intensitySource: null }],
  ])('names the next input: %s', async (expectedPrompt, missingInput) => {
    await renderApp({ conditions: { ...LIGHT_SNOW, ...missingInput } });

    expect(getResultCard().getByText(expectedPrompt)).toBeOnTheScreen();
  });

  it('says that EASA reads an FAA table', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    await pressControl('radio', 'EASA');

    expect(getResultCard().getByText(/FAA Table 20/)).toBeOnTheScreen();
  });

  it('states the limit of the TC figures', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    await pressControl('radio', 'TC');

    expect(getResultCard().getByText('Not compared with TC’s own document.')).toBeOnTheScreen();
  });

  it('shows no degree-specific label while the setting is off', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    expect(screen.queryByText('Degree-specific')).toBeNull();
  });

  it('shows a labelled degree-specific time while the setting is on', async () => {
    await renderApp({ conditions: LIGHT_SNOW, settings: { isDegreeSpecificAllowed: true } });

    expect(getResultCard().getByLabelText(/^Degree-specific, 52 to 105 min/)).toBeOnTheScreen();
  });

  it('states the limit of the degree-specific figures', async () => {
    await renderApp({ conditions: LIGHT_SNOW, settings: { isDegreeSpecificAllowed: true } });

    expect(getResultCard().getByText('Not compared with the FAA’s workbook.')).toBeOnTheScreen();
  });

  it('shows the caution of a 50/50 mixture', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    await pressControl('radio', '50/50');

    expect(getResultCard().getByText(/Do not use 50\/50 on a cold-soaked wing/)).toBeOnTheScreen();
  });

  it('offers no timer in heavy snow', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    await pressControl('radio', /^Heavy/);

    expect(getResultCard().getByText(/^Heavy snow has no holdover time/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start timer' })).toBeNull();
  });

  it('says that take-off is not approved in hail', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    await pressControl('radio', 'Mixed, other');
    await pressControl('radio', 'Hail');

    expect(getResultCard().getByText('Take-off is not approved in this weather.')).toBeOnTheScreen();
  });

  it('shows an allowance time for ice pellets', async () => {
    await renderApp({ conditions: LIGHT_SNOW, fluid: { fluidId: LAUNCH_ID } });

    await pressControl('radio', 'Mixed, other');
    await pressControl('radio', 'Ice pellets');
    await pressControl('radio', 'Light');

    expect(getResultCard().getByLabelText(/^Allowance time, 50 min/)).toBeOnTheScreen();
  });

  it.each([
    ['heavier snow', '0:25–0:55'],
    ['the next colder band', '0:45–1:35'],
  ])('shows in its detail what remains in %s', async (_title, expectedRange) => {
    await renderApp({ conditions: LIGHT_SNOW });

    await pressControl('button', /^Notes/);

    expect(screen.getByText(expectedRange)).toBeOnTheScreen();
  });
});

describe('fluid', () => {
  it('selects the only Type III brand with the type', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    await pressControl('radio', 'Type III');

    expect(getResultCard().getByText('Type III AeroClear MAX 100/0 · flaps up')).toBeOnTheScreen();
  });

  it('uses a brand from the search', async () => {
    await renderApp({ conditions: LIGHT_SNOW });

    await pressControl('button', /^Brand/);
    await enterText('Search brand or maker', 'iv launch');
    await pressControl('radio', /^Safewing MP IV LAUNCH,/);

    expect(getResultCard().getByText('1:45–2:50')).toBeOnTheScreen();
  });

  it('says so when no brand matches', async () => {
    await renderApp();

    await pressControl('button', /^Brand/);
    await enterText('Search brand or maker', 'antifreeze 9000');

    expect(screen.getByText('No listed fluid matches')).toBeOnTheScreen();
  });

  it('keeps a favourite after a restart', async () => {
    const services = await renderApp();
    await pressControl('button', /^Brand/);

    await pressControl('button', 'Add ECOWING AD-49 to favourites');
    await restartApp(services);
    await layOutOverview();

    expect(screen.getByRole('radio', { name: /^ECOWING AD-49/ })).toBeOnTheScreen();
  });
});

describe('overview', () => {
  async function renderOverview(inputsHeight?: number) {
    await renderApp({ conditions: LIGHT_SNOW, favouriteIds: [LAUNCH_ID] });
    await layOutOverview(inputsHeight);
  }

  it('mounts no row while the inputs fill the screen', async () => {
    await renderOverview(LIST_HEIGHT + 50);

    expect(screen.queryByText('Safewing MP IV LAUNCH')).not.toBeOnTheScreen();
  });

  it('greys out a fluid below its LOUT, with the reason', async () => {
    await renderOverview();

    await typeTemperature('-29');

    expect(screen.getByText('Below LOUT of −28.5 °C')).toBeOnTheScreen();
    expect(screen.getByText('Safewing MP IV LAUNCH')).toHaveStyle({
      color: LIGHT_THEME.colors.textSecondary,
    });
  });

  it('marks a degree-specific time', async () => {
    await renderApp({
      conditions: LIGHT_SNOW,
      favouriteIds: [LAUNCH_ID],
      settings: { isDegreeSpecificAllowed: true },
    });

    await layOutOverview();

    expect(
      screen.getByRole('radio', { name: /^Safewing MP IV LAUNCH, 100\/0.*degree-specific$/ }),
    ).toHaveTextContent(/Degree-specific/);
  });

  it('selects the fluid of a pressed row', async () => {
    await renderOverview();

    await pressControl('radio', /^Safewing MP IV LAUNCH, 100\/0/);

    expect(getResultCard().getByText('1:45–2:50')).toBeOnTheScreen();
  });

  it.each([
    ['105', 1],
    ['106', 0],
  ])(
    'marks a minimum of 105 minutes as enough for %s minutes %i times',
    async (requiredText, expectedCount) => {
      await renderOverview();

      await enterText(/^Need at least/, requiredText);

      expect(screen.queryAllByRole('radio', { name: /enough$/ })).toHaveLength(expectedCount);
    },
  );

  it('keeps the required time when the layout changes', async () => {
    await renderOverview();
    await enterText(/^Need at least/, '45');

    setDevice('tabletLandscape');

    expect(screen.getByLabelText(/^Need at least/)).toHaveDisplayValue('45');
  });
});
