import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';

import { flushTimers, renderApp } from './renderApp';
import { listPendingAlerts } from './serviceOutputs';
import { openSettingsPage } from './settingsActions';
import { renderRunningTimer } from './timerActions';
import { enterText, pressControl, TRANSITION_DURATION_MS } from './userActions';

/** Android sends the press to a visible Modal, and otherwise to BackHandler. */
async function pressBackButton() {
  const modal = screen.UNSAFE_queryByType(Modal);
  if (modal) fireEvent(modal, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushTimers(TRANSITION_DURATION_MS);
}

async function openOpsEmailSheet() {
  await renderApp();
  await openSettingsPage('Operator rules');
  await pressControl('button', /^Ops e-mail/);
}

it('closes a sheet and stays on its screen', async () => {
  await openOpsEmailSheet();

  await pressBackButton();

  expect(screen.queryByLabelText('E-mail address')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Operator rules' })).toBeOnTheScreen();
});

it('leaves the screen on the second press', async () => {
  await openOpsEmailSheet();

  await pressBackButton();
  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('asks before it closes a sheet with unsaved text', async () => {
  await openOpsEmailSheet();
  await enterText('E-mail address', 'ops@exa');

  await pressBackButton();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('closes a dialog and keeps the sheet below it', async () => {
  await openOpsEmailSheet();
  await enterText('E-mail address', 'ops@exa');
  await pressControl('button', 'Close');

  await pressBackButton();

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ops@exa');
});

it('cancels the question whether to stop the timer', async () => {
  const services = await renderRunningTimer();
  await pressControl('button', 'Stop');

  await pressBackButton();

  expect(screen.queryByText('Stop the timer?')).toBeNull();
  expect(listPendingAlerts(services)).toHaveLength(3);
});
