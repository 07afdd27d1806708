import { screen } from '@testing-library/react-native';

import { LIGHT_SNOW } from '../../dev/fakes/sampleRecords';
import { getResultCard } from '../calculatorActions';
import { renderApp, restartApp } from '../renderApp';
import { DEFAULT_ALERTS, listPendingAlerts } from '../serviceOutputs';
import { openSettingsPage, submitAircraft } from '../settingsActions';
import { createSampleTexts, loadStoredData, SAMPLE_DATA_BY_KEY } from '../storedSample';
import { advanceMinutes, openLog, pressStartTimer, renderRunningTimer } from '../timerActions';
import { pressControl } from '../userActions';

const NOTICE_TITLE = 'Saved data could not be read';

const truncateText = (text) => text.slice(0, -10);

const CORRUPTIONS = [
  ['truncated', truncateText],
  ['of the wrong type', (text) => JSON.stringify({ ...JSON.parse(text), data: ['text'] })],
  ['from a newer format version', (text) => JSON.stringify({ ...JSON.parse(text), version: 1000 })],
] as const;

const LAUNCH_RECORDS = [
  ['settings', 'settings'],
  ['aircraft', 'aircraft'],
  ['conditions', 'weather inputs'],
  ['fluids', 'fluid and favourites'],
  ['entitlement', 'subscription'],
  ['timer', 'timer'],
  ['datasetUpdates/FAA', 'guidelines'],
];

function createCorruptTexts(key: string, corruptText = truncateText) {
  const textsByKey = createSampleTexts();
  return { ...textsByKey, [key]: corruptText(textsByKey[key]) };
}

async function addAircraft() {
  await openSettingsPage('Aircraft');
  await pressControl('button', 'Add aircraft');
  await submitAircraft('A321');
}

async function pressInSettings(pageTitle: string, role: string, name: string | RegExp) {
  await openSettingsPage(pageTitle);
  await pressControl(role, name);
}

it('shows no notice when every value is readable', async () => {
  await renderApp({ textsByKey: createSampleTexts() });

  expect(screen.getByRole('button', { name: /^Open timer/ })).toBeOnTheScreen();
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

describe.each(CORRUPTIONS)('a value that is %s', (_description, corruptText) => {
  it.each(LAUNCH_RECORDS)('is reported at launch: %s', async (key, expectedLabel) => {
    await renderApp({ textsByKey: createCorruptTexts(key, corruptText) });

    expect(screen.getByText(`Check your ${expectedLabel}.`, { exact: false })).toBeOnTheScreen();
  });

  it('is reported in the log, beside the other entries', async () => {
    await renderApp({ textsByKey: createCorruptTexts('log/logged', corruptText) });

    await openLog();

    expect(screen.getByText(/^Check your timer log/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /WCK402/ })).toBeOnTheScreen();
  });

  it('is reported in the decode history, beside the other entries', async () => {
    await renderApp({ textsByKey: createCorruptTexts('decodes/sample-0', corruptText) });

    await pressControl('tab', 'SNOWTAM');

    expect(screen.getByText(/^Check your saved decodes/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^BTV,/ })).toBeOnTheScreen();
  });

  it.each(Object.keys(SAMPLE_DATA_BY_KEY))('leaves every other value unchanged: %s', async (key) => {
    const dataByKey = await loadStoredData(createCorruptTexts(key, corruptText));

    expect({ ...dataByKey, [key]: null }).toEqual({ ...SAMPLE_DATA_BY_KEY, [key]: null });
  });
});

describe('the original of an unreadable value', () => {
  it.each([
    ['settings', () => pressInSettings('Units and times', 'radio', 'Fahrenheit')],
    ['aircraft', addAircraft],
    ['conditions', () => pressControl('radio', 'Snow')],
    ['fluids', () => pressControl('radio', 'Type II')],
    ['entitlement', () => pressInSettings('Subscription', 'button', /^Subscribe for/)],
    ['timer', () => pressStartTimer()],
    ['datasetUpdates/FAA', () => pressInSettings('Guidelines', 'button', 'Check for update')],
  ])('is copied before a later save replaces it: %s', async (key, saveChange) => {
    const textsByKey = createCorruptTexts(key);
    const originalText = textsByKey[key];
    const { clock } = await renderApp({ textsByKey, switches: { updateFile: 'newer' } });

    await saveChange();

    expect(textsByKey[key]).not.toBe(originalText);
    expect(textsByKey[`unreadable/${key}/${clock.getNowMs()}`]).toBe(originalText);
  });

  it('stays in a collection when another item is saved', async () => {
    const textsByKey = createCorruptTexts('log/logged');
    const originalText = textsByKey['log/logged'];
    await renderApp({ textsByKey });
    await openLog();
    await pressControl('button', 'Back');

    await pressControl('button', 'Stop');
    await pressControl('button', 'Stop timer');

    expect(textsByKey).toMatchObject({ 'log/logged': originalText, 'log/running': expect.any(String) });
  });
});

it.each(['settings', 'aircraft', 'entitlement'])(
  'shows a running timer despite unreadable %s',
  async (key) => {
    const services = await renderApp({ textsByKey: createCorruptTexts(key) });

    await pressControl('button', /^Open timer/);

    expect(screen.getByRole('timer')).toHaveTextContent(/40:00/);
    expect(listPendingAlerts(services)).toContain('expiry 05:52');
  },
);

it.each([
  ['a brand that the tables do not list', { fluid: { fluidId: 'withdrawn' }, favouriteIds: ['withdrawn'] }],
  [
    'an aircraft that is not in the fleet',
    { records: { aircraft: { ...SAMPLE_DATA_BY_KEY.aircraft, selectedId: 'deleted' } } },
  ],
])('gives no time for a stored choice of %s', async (_description, options) => {
  await renderApp({ conditions: LIGHT_SNOW, ...options });

  expect(getResultCard().queryByText(/\d:\d\d/)).toBeNull();
});

describe('the alerts of an unreadable timer', () => {
  async function restartWithUnreadableTimer() {
    const services = await renderRunningTimer({
      records: { 'log/logged': SAMPLE_DATA_BY_KEY['log/logged'] },
    });
    services.storage.textsByKey.timer = truncateText(services.storage.textsByKey.timer);
    await restartApp(services);
    return services;
  }

  it('are explained on the Timer tab', async () => {
    await restartWithUnreadableTimer();

    await pressControl('tab', 'Timer');

    expect(screen.getByText('The last timer could not be read')).toBeOnTheScreen();
  });

  it('stay scheduled after a log change has replaced the record', async () => {
    const services = await restartWithUnreadableTimer();
    await openLog();
    await pressControl('button', /WCK401/);
    await pressControl('button', 'Delete');
    await pressControl('button', 'Undo');

    await restartApp(services);

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
    expect(listPendingAlerts(services)).toEqual(DEFAULT_ALERTS);
  });

  it('are replaced by those of a new session', async () => {
    const services = await restartWithUnreadableTimer();
    await advanceMinutes(services, 10);

    await pressStartTimer();

    expect(listPendingAlerts(services)).toEqual(['initial 06:12', 'last 06:15', 'expiry 06:17']);
  });
});
