import { screen } from '@testing-library/react-native';

import { createSampleRecords } from '../../../dev/fakes/sampleRecords';
import { renderApp, restartApp } from '../../../test/renderApp';
import { submitAircraft } from '../../../test/settingsActions';
import { enterText, pressControl } from '../../../test/userActions';

async function completeFirstLaunch() {
  const services = await renderApp({ textsByKey: {} });
  await pressControl('button', 'Accept and continue');
  await submitAircraft('A320');
  return services;
}

describe('first launch', () => {
  it('shows no tab until the disclaimer is accepted', async () => {
    await renderApp({ textsByKey: {} });

    expect(screen.getByText('General recommendations only')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('preselects no aircraft option', async () => {
    await renderApp({ textsByKey: {} });
    await pressControl('button', 'Accept and continue');

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(8);
  });

  it('names each missing aircraft option and stays on the form', async () => {
    await renderApp({ textsByKey: {} });
    await pressControl('button', 'Accept and continue');
    await enterText('Aircraft name', 'A320');
    await pressControl('button', 'Save aircraft');

    expect(screen.getAllByText(/^Choose the (rotation speed|wing surface|flap setting)/)).toHaveLength(3);
  });

  async function enterLightSnow() {
    await pressControl('button', 'Colder');
    await pressControl('radio', 'Snow');
    await pressControl('radio', 'Night');
    await pressControl('radio', /^Light/);
    await pressControl('radio', 'Type IV');
  }

  it('masks the times after a fresh install', async () => {
    await completeFirstLaunch();
    await enterLightSnow();

    expect(screen.queryByText(/\d:\d\d/)).toBeNull();
  });

  it('offers the subscription after a fresh install', async () => {
    await completeFirstLaunch();
    await enterLightSnow();
    await pressControl('button', 'Subscribe');

    expect(screen.getByRole('button', { name: 'Subscribe for €29.99' })).toBeEnabled();
  });

  it.each(['Reference', 'SNOWTAM'])('opens %s after a fresh install', async (tabName) => {
    await completeFirstLaunch();
    await pressControl('tab', tabName);

    expect(screen.getByRole('heading', { name: tabName })).toBeOnTheScreen();
  });

  it('opens on the HOT tab at the next launch', async () => {
    await restartApp(await completeFirstLaunch());

    expect(screen.getByRole('button', { name: /^Aircraft, A320/ })).toBeOnTheScreen();
  });

  it('resumes at the aircraft when the app closed after the disclaimer', async () => {
    const services = await renderApp({ textsByKey: {} });
    await pressControl('button', 'Accept and continue');
    await restartApp(services);

    expect(screen.getByRole('heading', { name: 'Your aircraft' })).toBeOnTheScreen();
  });

  it.each(['settings', 'aircraft'])(
    'says why it is repeated when the %s record is unreadable',
    async (key) => {
      await renderApp({ textsByKey: { ...createSampleRecords(), [key]: '{"vers' } });

      expect(screen.getByText('Saved data could not be read')).toBeOnTheScreen();
    },
  );
});
