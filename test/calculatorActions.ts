import { screen, within } from '@testing-library/react-native';

import { enterText, pressControl } from './userActions';

export function getResultCard() {
  return within(screen.getByLabelText('Result'));
}

export async function typeTemperature(text: string) {
  await pressControl('adjustable', 'Outside air temperature');
  await enterText(/^Temperature in/, text);
}
