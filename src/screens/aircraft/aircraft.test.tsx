import { screen } from '@testing-library/react-native';

import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { getResultCard } from '../../../test/calculatorActions';
import { renderApp, restartApp, setDevice } from '../../../test/renderApp';
import { openSettingsPage, submitAircraft } from '../../../test/settingsActions';
import { enterText, pressControl } from '../../../test/userActions';

async function deleteAircraft(name: string) {
  await pressControl('button', `Edit ${name}`);
  await pressControl('button', 'Delete aircraft');
  await pressControl('button', 'Delete');
}

describe('aircraft', () => {
  it('changes the flaps and the result with one tap', async () => {
    await renderApp({ conditions: LIGHT_SNOW });
    await pressControl('button', /^Aircraft/);
    await pressControl('radio', /^Flaps\sextended/);

    expect(getResultCard().getByText(/Table Adj-20/)).toBeOnTheScreen();
  });

  it('uses a newly added aircraft', async () => {
    await renderApp({ conditions: LIGHT_SNOW });
    await openSettingsPage('Aircraft');
    await pressControl('button', 'Add aircraft');
    await submitAircraft('B738', /^Flaps\sextended/);
    await pressControl('tab', 'HOT');

    expect(screen.getByRole('button', { name: /^Aircraft, B738, Flaps\sextended/ })).toBeOnTheScreen();
  });

  it('keeps the chosen aircraft after a restart', async () => {
    const services = await renderApp();
    await pressControl('button', /^Aircraft/);
    await pressControl('button', 'Add aircraft');
    await submitAircraft('B738');
    await pressControl('radio', /^A320/);
    await restartApp(services);

    expect(screen.getByRole('button', { name: /^Aircraft, A320/ })).toBeOnTheScreen();
  });

  it('renames an aircraft without adding another', async () => {
    await renderApp();
    await openSettingsPage('Aircraft');
    await pressControl('button', 'Edit A320');
    await enterText('Aircraft name', 'A321');
    await pressControl('button', 'Save aircraft');

    expect(screen.getByRole('radio')).toHaveAccessibleName(/^A321/);
  });

  it('selects no other aircraft in place of a deleted one', async () => {
    await renderApp();
    await openSettingsPage('Aircraft');
    await pressControl('button', 'Add aircraft');
    await submitAircraft('B738');
    await deleteAircraft('B738');

    expect(screen.getByRole('radio')).not.toBeChecked();
  });

  it('stays in the settings when the last aircraft is deleted', async () => {
    await renderApp();
    await openSettingsPage('Aircraft');
    await deleteAircraft('A320');

    expect(screen.getByText('No aircraft')).toBeOnTheScreen();
  });

  it('asks before discarding an unsaved aircraft', async () => {
    await renderApp();
    await openSettingsPage('Aircraft');
    await pressControl('button', 'Add aircraft');
    await enterText('Aircraft name', 'B738');
    await pressControl('button', 'Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps a typed name when a tablet rotates', async () => {
    await renderApp({ deviceName: 'tabletLandscape' });
    await openSettingsPage('Aircraft');
    await pressControl('button', 'Add aircraft');
    await enterText('Aircraft name', 'B738');
    setDevice('tabletPortrait');

    expect(screen.getByLabelText('Aircraft name')).toHaveDisplayValue('B738');
  });
});
