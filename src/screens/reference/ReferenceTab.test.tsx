import { screen } from '@testing-library/react-native';

import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { SAMPLE_REPORTS } from '../../../dev/fakes/sampleRunwayReports';
import { getResultCard } from '../../../test/calculatorActions';
import { flushTimers, renderApp, restartApp, setDevice } from '../../../test/renderApp';
import { enterText, pressControl } from '../../../test/userActions';

async function openReference(options = {}) {
  const services = await renderApp(options);
  await pressControl('tab', /^Reference/);
  return services;
}

async function openSearchResult(searchQuery, name, options = {}) {
  const services = await openReference(options);
  await enterText('Search the reference', searchQuery);
  await pressControl('button', name);
  return services;
}

async function openList(name, options = {}) {
  await openReference(options);
  await pressControl('button', name);
}

describe('search', () => {
  it('opens a term without a subscription', async () => {
    await openSearchResult('lout', /^Lowest operational use temperature/, { entitlement: null });

    expect(screen.getByText(/the warmer one is the LOUT/)).toBeOnTheScreen();
  });

  it('cites the source of a term', async () => {
    await openSearchResult('lout', /^Lowest operational use temperature/);

    expect(screen.getByText('Tables p. 87')).toBeOnTheScreen();
  });

  it('says what to try when nothing matches', async () => {
    await openReference();
    await enterText('Search the reference', 'volcano');

    expect(screen.getByText(/^Try fewer words/)).toBeOnTheScreen();
  });

  it('keeps the query after a visit to a result', async () => {
    await openSearchResult('hoar', /^Hoar frost/);
    await pressControl('button', 'Back');

    expect(screen.getByLabelText('Search the reference')).toHaveDisplayValue('hoar');
  });

  it('mounts only the first rows of a long result list', async () => {
    await openReference();
    await enterText('Search the reference', 'type');

    expect(screen.getAllByRole('button', { name: /Type/ }).length).toBeLessThanOrEqual(10);
  });
});

describe('qualified fluids', () => {
  it('filters by type', async () => {
    await openList(/^Qualified fluids/);
    await pressControl('radio', 'Type III');

    expect(screen.getByText('1 of 104 on the FAA list')).toBeOnTheScreen();
    expect(screen.getByText('AeroClear MAX')).toBeOnTheScreen();
  });

  it('opens a fluid from the list of the chosen authority', async () => {
    await openList(/^Qualified fluids/);
    await pressControl('radio', 'TC');
    await pressControl('button', /^DE-950/);

    expect(screen.getByText('TC · Winter 2026-27')).toBeOnTheScreen();
  });

  it('offers the other types when only they match', async () => {
    await openList(/^Qualified fluids/);
    await pressControl('radio', 'Type II');
    await enterText('Search brand or maker', 'xtend');
    await pressControl('button', 'Show all types');

    expect(screen.getByText('Polar Guard® Xtend')).toBeOnTheScreen();
  });

  it('lists a fluid with expired test data, with the date', async () => {
    await openList(/^Qualified fluids/);

    expect(screen.getByText(/ALAB International Test data expired 1 Jun 2025/)).toBeOnTheScreen();
  });

  it.each([
    ['C', '100/0: low speed −16 °C, middle speed −20.5 °C, high speed −35 °C'],
    ['F', '100/0: low speed 3 °F, middle speed −5 °F, high speed −31 °F'],
  ])('shows the LOUT of each speed class in °%s', async (temperatureUnit, expectedLabel) => {
    await openSearchResult('aeroclear', /^AeroClear MAX, Type III/, { settings: { temperatureUnit } });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('keeps a favourite on the index after a restart', async () => {
    const services = await openSearchResult('xtend', /Xtend, Type IV/);
    await pressControl('button', 'Add Polar Guard® Xtend to favourites');
    await restartApp(services);
    await pressControl('tab', /^Reference/);

    expect(screen.getByRole('button', { name: /Xtend, Type IV/ })).toBeOnTheScreen();
  });

  it('selects the fluid in the calculator', async () => {
    await openSearchResult('iv launch', /LAUNCH, Type IV/, { conditions: LIGHT_SNOW });
    await pressControl('button', 'Use in calculator');

    expect(getResultCard().getByText('1:45–2:50')).toBeOnTheScreen();
  });

  it('opens the application guidelines of the fluid’s type', async () => {
    await openSearchResult('xtend', /Xtend, Type IV/);
    await pressControl('button', /^How to apply it/);

    expect(screen.getByRole('radio', { name: 'Type IV' })).toBeChecked();
  });
});

it('explains GS and GR by country in a weather definition', async () => {
  await openList(/^Weather definitions/);
  await pressControl('button', /^Snow,/);

  expect(screen.getAllByRole('heading', { name: /^GS and GR in/ })).toHaveLength(3);
});

it('narrows the application guidelines to one procedure by method, fluid and temperature', async () => {
  await openList(/^Application guidelines/);
  await pressControl('radio', 'Two-step');
  await pressControl('radio', 'Type IV');
  await pressControl('radio', 'below −10 to −14 °C');
  await pressControl('button', /-step,/);

  expect(screen.getByText('FAA Table 64, p. 90')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fluid/water: 100/0, 75/25')).toBeOnTheScreen();
});

it('lists the tables for the flap setting of the current aircraft', async () => {
  await openList(/^Tables/, { aircraft: { flaps: 'extended' } });

  expect(screen.getByRole('button', { name: /^Type II generic, Table Adj-4,/ })).toBeOnTheScreen();
});

it('shows the seven runway condition codes', async () => {
  await openList(/^Runway condition codes/);

  expect(screen.getAllByLabelText(/^Code \d, braking/)).toHaveLength(7);
});

it('highlights a decoded runway condition code in the matrix', async () => {
  await renderApp();
  await pressControl('tab', 'SNOWTAM');
  await enterText('Report text', SAMPLE_REPORTS.oneRunway);
  await pressControl('button', 'Decode');
  await pressControl('button', /code 2,/);

  expect(screen.getByLabelText(/^Reported code/)).toHaveTextContent(/^2Medium to poor/);
});

describe('on a tablet', () => {
  it('keeps the list and its open detail side by side through a rotation', async () => {
    await openSearchResult('hoar', /^Hoar frost/, { deviceName: 'tabletLandscape' });
    setDevice('tabletPortrait');
    await flushTimers();

    expect(screen.getByRole('button', { name: /^Hoar frost/ })).toBeSelected();
    expect(screen.getByText(/^It looks harmless/)).toBeOnTheScreen();
  });

  it('replaces an open procedure that a filter excludes', async () => {
    await openList(/^Application guidelines/, { deviceName: 'tabletLandscape' });
    await pressControl('button', /^Two-step, below 0 °C/);
    await pressControl('radio', 'Type III');

    expect(screen.getByText('One-step with Type III')).toBeOnTheScreen();
  });
});
