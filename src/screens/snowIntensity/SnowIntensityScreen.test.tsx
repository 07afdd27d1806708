import { screen } from '@testing-library/react-native';

import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { getResultCard } from '../../../test/calculatorActions';
import { renderApp } from '../../../test/renderApp';
import { getTimerRing, renderRunningTimer } from '../../../test/timerActions';
import { enterText, pressControl } from '../../../test/userActions';

async function openWithVisibility(visibilityText: string, conditions = LIGHT_SNOW) {
  await renderApp({ conditions });
  await pressControl('button', 'Enter visibility');
  await enterText('Visibility', visibilityText);
}

it('highlights the cell of the visibility, lighting and band', async () => {
  await openWithVisibility('1 1/2');

  expect(screen.getByLabelText('≤ 1⅝ SM, night, −1 °C and below: Moderate')).toBeSelected();
});

it.each([
  ['FAA', 'Moderate snow'],
  ['TC', 'Heavy snow'],
] as const)('reads ¾ SM at night from the %s table as %s', async (authority, expectedText) => {
  await openWithVisibility('¾', { ...LIGHT_SNOW, authority });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('uses the intensity in the calculator', async () => {
  await openWithVisibility('1,5');
  await pressControl('button', 'Use in calculator');

  expect(getResultCard().getByText('0:25–0:55')).toBeOnTheScreen();
});

it.each([
  ['has no temperature', null],
  ['has a temperature outside the band', -3],
])('asks for the temperature when the calculator %s', async (_, temperatureC) => {
  await openWithVisibility('2', { ...LIGHT_SNOW, temperatureC });
  await pressControl('radio', /^above/);
  await pressControl('button', 'Use in calculator');

  expect(getResultCard().getByText('Set the temperature')).toBeOnTheScreen();
});

it('shortens a running timer through "Weather changed"', async () => {
  await renderRunningTimer();
  await pressControl('button', 'Weather changed');
  await pressControl('button', 'Enter visibility');
  await enterText('Visibility', '1');
  await pressControl('button', 'Use this intensity');
  await pressControl('button', 'Confirm weather');

  expect(getTimerRing().getByText('25:00')).toBeOnTheScreen();
});

it('refuses a value in metres while miles are selected', async () => {
  await openWithVisibility('800');

  expect(screen.getByText(/^This looks like metres/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use in calculator' })).toBeDisabled();
});

it('reads the same text again when the unit changes', async () => {
  await openWithVisibility('9999');
  await pressControl('radio', 'Metres');

  expect(screen.getByText('Very light snow')).toBeOnTheScreen();
});

it('selects the unit that is typed', async () => {
  await openWithVisibility('800 m');

  expect(screen.getByRole('radio', { name: 'Metres' })).toBeChecked();
});
