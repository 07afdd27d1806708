import { screen } from '@testing-library/react-native';

import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressControl } from '../../../test/userActions';

async function openResultTable(options = {}) {
  await renderApp({ conditions: LIGHT_SNOW, ...options });
  await pressControl('button', /^Notes/);
  await pressControl('button', /^Open Table/);
}

async function openListedTable(table, options = {}) {
  await renderApp(options);
  await pressControl('tab', /^Reference/);
  await pressControl('button', /^Tables/);
  await enterText('Search brand or number', table);
  await pressControl('button', new RegExp(`Table ${table},`));
}

it('highlights the cell of the result that opened it', async () => {
  await openResultTable();

  expect(
    screen.getByLabelText('−3 °C and above, 100/0, Light snow: 55 to 110 min, your result'),
  ).toHaveTextContent('0:55–1:50');
});

it('shows a degree-specific result above the standard table', async () => {
  await openResultTable({ settings: { isDegreeSpecificAllowed: true } });

  expect(screen.getByLabelText(/^Light snow, −3 °C: .*your result$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('−3 °C and above, 100/0, Light snow: 55 to 110 min')).toBeOnTheScreen();
});

it.each([
  [{ isDegreeSpecificAllowed: true }, /^Not compared with the FAA/],
  [{ authority: 'TC' }, /^Not compared with TC/],
])('states the provenance limit with the settings %j', async (settings, expectedText) => {
  await openListedTable('20', { settings });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the restriction of a cell beside its time', async () => {
  await openListedTable('20');

  expect(screen.getByLabelText(/^below −8 to −14 °C, 100\/0, Freezing drizzle/)).toHaveTextContent(
    '0:25–1:00to −10 °C',
  );
});

it.each(['1', '20', '56'])(
  'masks every time of Table %s, in labels too, without a subscription',
  async (table) => {
    await openListedTable(table, { entitlement: null, settings: { isDegreeSpecificAllowed: true } });

    expect(screen.getByText('Times are hidden')).toBeOnTheScreen();
    expect(screen.queryAllByText(/\d:\d\d|\d min$/)).toEqual([]);
    expect(screen.queryAllByLabelText(/\d min/)).toEqual([]);
  },
);

it('warns of an outdated season', async () => {
  await openListedTable('20', { nowMs: Date.parse('2027-08-01T00:00:00Z') });

  expect(screen.getByText('Outdated season')).toBeOnTheScreen();
});
