import { screen, within } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { enterText, pressControl } from '../../../test/userActions';

it('gives a snow result after the temperature and three taps', async () => {
  await renderApp();
  await pressControl('slider', 'Outside air temperature');
  await enterText('Temperature in °C', '-3');
  await pressControl('radio', 'Snow');
  await pressControl('radio', 'Night');
  await pressControl('radio', /^Light/);
  expect(within(screen.getByLabelText('Result')).getByText('0:55–1:50')).toBeOnTheScreen();
  await pressControl('button', /^Notes/);
  expect(screen.getByText('Assumptions')).toBeOnTheScreen();
  await pressControl('button', 'Close');
  expect(screen.queryByText('Assumptions')).toBeNull();
});
