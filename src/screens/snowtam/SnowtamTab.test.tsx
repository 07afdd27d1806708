import { screen } from '@testing-library/react-native';

import { createHistoryRecords, SAMPLE_REPORTS } from '../../../dev/fakes/sampleRunwayReports';
import {
  advanceClock,
  flushTimers,
  renderApp,
  restartApp,
  setDevice,
  type TestAppOptions,
} from '../../../test/renderApp';
import { enterText, pressControl } from '../../../test/userActions';
import { HOUR_MS } from '../../services/clock/Clock';

const { oneRunway, twoRunways, restricted, malformedCodes, ficon } = SAMPLE_REPORTS;

async function openTab(options?: TestAppOptions) {
  const services = await renderApp(options);
  await pressControl('tab', 'SNOWTAM');
  return services;
}

async function pasteAndDecode(text: string, options?: TestAppOptions) {
  const services = await openTab(options);
  services.clipboard.writeText(text);
  await pressControl('button', 'Paste');
  await pressControl('button', 'Decode');
  return services;
}

const listCodes = () =>
  screen
    .queryAllByRole('button', { name: /third, code/ })
    .map(({ props }) => /\d/.exec(props.accessibilityLabel)?.[0])
    .join('');
const listTexts = (pattern: RegExp) => screen.getAllByText(pattern).map(({ props }) => props.children);
const listHistory = () =>
  screen
    .queryAllByRole('button', { name: /^Delete / })
    .map(({ props }) => /Delete (\w+)/.exec(props.accessibilityLabel)?.[1]);

describe('the text box', () => {
  it('disables Decode while it is blank', async () => {
    await openTab();
    await enterText('Report text', ' \n');

    expect(screen.getByRole('button', { name: 'Decode' })).toBeDisabled();
  });

  it('is emptied by Clear', async () => {
    await openTab();
    await enterText('Report text', 'ENGM 0109');
    await pressControl('button', 'Clear');

    expect(screen.getByLabelText('Report text')).toHaveDisplayValue('');
  });

  it('restores cleared text on Undo', async () => {
    await openTab();
    await enterText('Report text', 'ENGM 0109');
    await pressControl('button', 'Clear');
    await pressControl('button', 'Undo');

    expect(screen.getByLabelText('Report text')).toHaveDisplayValue('ENGM 0109');
  });

  it('shows an error for text without a report', async () => {
    await pasteAndDecode('TWY K CLSD');

    expect(screen.getByText('No runway report recognised')).toBeOnTheScreen();
  });

  it('keeps text without a report', async () => {
    await pasteAndDecode('TWY K CLSD');

    expect(screen.getByLabelText('Report text')).toHaveDisplayValue('TWY K CLSD');
  });

  it('refuses a paste over the limit and names the limit', async () => {
    await pasteAndDecode(oneRunway.padEnd(200_001));

    expect(screen.getByText(/limit is 200,000 characters/)).toBeOnTheScreen();
  });
});

describe('a decoded report', () => {
  it('shows code, contaminant, coverage and depth for each third of two runways', async () => {
    await pasteAndDecode(twoRunways);

    expect(listCodes()).toBe('553210');
    expect(listTexts(/^(Frost|Wet snow|Dry snow|Standing water|Ice|Wet ice|\d+% · .*)$/)).toEqual([
      ...['Frost', '25% · depth not reported', 'Wet snow', '50% · 3 mm or less', 'Dry snow', '100% · 8 mm'],
      ...['Standing water', '75% · 5 mm', 'Ice', '100% · depth not reported'],
      ...['Wet ice', '50% · depth not reported'],
    ]);
  });

  it('flags a malformed field D and decodes the other fields', async () => {
    await pasteAndDecode(malformedCodes);

    expect(
      screen.getByRole('alert', { name: 'Field D (condition codes) unreadable: 5/3' }),
    ).toBeOnTheScreen();
    expect(listCodes()).toBe('');
    expect(listTexts(/^(Slush|75% · 4 mm)$/)).toHaveLength(2);
  });

  it('reverses the thirds for the opposite runway', async () => {
    await pasteAndDecode(oneRunway);
    await pressControl('radio', 'Runway 19R');

    expect(listCodes()).toBe('235');
    expect(listTexts(/^(Wet|Wet snow|Slush)$/)).toEqual(['Slush', 'Wet snow', 'Wet']);
  });

  it.each(['ficon', 'rsc'] as const)('has no direction switch for a directional %s', async (name) => {
    await pasteAndDecode(SAMPLE_REPORTS[name]);

    expect(listCodes()).toBe('533');
    expect(screen.queryByLabelText('Runway direction')).toBeNull();
  });

  it.each([
    ['oldFormat', 'Format used until 2021'],
    ['cancellation', 'FICON A0046/27 (cancellation)'],
    ['taxiwayFicon', 'Taxiway or apron report'],
  ] as const)('labels %s and shows no code', async (name, label) => {
    await pasteAndDecode(SAMPLE_REPORTS[name]);

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(listCodes()).toBe('');
  });

  it.each([
    ['Runway 01L reduced to 2600 m', restricted],
    ['Runway 08 not in use', restricted],
    ['Code 0: braking less than poor', twoRunways],
  ])('raises the alert %j', async (name, text) => {
    await pasteAndDecode(text);

    expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
  });

  it('is marked once it passes its validity', async () => {
    const services = await pasteAndDecode(oneRunway);
    expect(screen.queryByText('Past its validity')).toBeNull();

    await advanceClock(services, 8 * HOUR_MS);
    expect(screen.getByText('Past its validity')).toBeOnTheScreen();
  });

  it('opens the assessment matrix from a code', async () => {
    await pasteAndDecode(oneRunway);
    await pressControl('button', /^Middle third, code 3/);

    expect(screen.getByRole('heading', { name: 'Runway codes' })).toBeOnTheScreen();
  });

  it('is shared as text', async () => {
    const services = await pasteAndDecode(oneRunway);
    await pressControl('button', 'Share as text');

    expect(services.outputs).toContainEqual({
      service: 'share',
      detail: expect.stringContaining('Last third: Code 2 (Medium to poor)'),
    });
  });

  it('keeps its direction when a tablet rotates to two panes', async () => {
    await pasteAndDecode(oneRunway, { deviceName: 'tabletPortrait' });
    await pressControl('radio', 'Runway 19R');
    setDevice('tabletLandscape');
    await flushTimers(1000);

    expect(screen.getByLabelText('Report text')).toHaveDisplayValue(/SNOWTAM 0149/);
    expect(listCodes()).toBe('235');
  });
});

describe('a long briefing', () => {
  const briefing = `${`${oneRunway}\n`.repeat(300)}${ficon}`;

  it('mounts only its first runways', async () => {
    await pasteAndDecode(briefing);

    expect(screen.getAllByRole('heading', { name: /^Runway/ }).length).toBeLessThan(5);
  });

  it.each(['btv', 'KBTV'])('is filtered by the aerodrome %s', async (query) => {
    await pasteAndDecode(briefing);
    await enterText('Find an aerodrome', query);

    expect(listCodes()).toBe('533');
  });
});

describe('the history', () => {
  const records = createHistoryRecords([oneRunway, twoRunways]);

  it('lists a decode with aerodrome, age and lowest code after a restart', async () => {
    await restartApp(await pasteAndDecode(oneRunway));
    await pressControl('tab', 'SNOWTAM');

    expect(
      screen.getByRole('button', { name: 'ENGM, SNOWTAM 0149, 34 min old, lowest code 2' }),
    ).toBeOnTheScreen();
  });

  it('does not list a deleted decode after a restart', async () => {
    const services = await openTab({ records });
    await pressControl('button', /^Delete ENGM/);
    await restartApp(services);
    await pressControl('tab', 'SNOWTAM');

    expect(listHistory()).toEqual(['EFHK']);
  });

  it('stores a deleted decode again on Undo', async () => {
    const services = await openTab({ records });
    await pressControl('button', /^Delete EFHK/);
    await pressControl('button', 'Undo');
    await restartApp(services);
    await pressControl('tab', 'SNOWTAM');

    expect(listHistory()).toEqual(['ENGM', 'EFHK']);
  });

  it('moves a text that is decoded again to the top', async () => {
    await pasteAndDecode(twoRunways, { records });
    await pressControl('button', 'Back');

    expect(listHistory()).toEqual(['EFHK', 'ENGM']);
  });

  it('keeps the year of a decode that is opened a year later', async () => {
    await openTab({ records, nowMs: Date.parse('2028-01-09T05:12Z') });
    await pressControl('button', /^ENGM, /);

    expect(screen.getByText('365 days old')).toBeOnTheScreen();
  });

  it('mounts only the first of 2,000 entries', async () => {
    await openTab({ records: createHistoryRecords(Array(2000).fill(oneRunway)) });

    expect(listHistory().length).toBeGreaterThan(0);
    expect(listHistory().length).toBeLessThan(20);
  });

  it('loads on retry after a storage failure', async () => {
    const services = await renderApp({ records });
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Simulated read failure'));
    await pressControl('tab', 'SNOWTAM');
    await pressControl('button', 'Try again');

    expect(listHistory()).toEqual(['ENGM', 'EFHK']);
  });
});
