import { fireEvent, screen } from '@testing-library/react-native';

import { flushTimers } from './renderApp';

/** Long enough for a navigation transition to end. */
export const TRANSITION_DURATION_MS = 600;

/** A string `name` must equal the whole accessibility label. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushTimers(TRANSITION_DURATION_MS);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushTimers();
}
