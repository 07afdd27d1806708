import { AccessibilityInfo } from 'react-native';

import { launchRunningStore, tickEachMinute } from '../../../test/launchStore';
import { listOutputs } from '../../../test/serviceOutputs';
import { MINUTE_MS } from '../clock/Clock';
import { updateSettings } from '../settings/settingsSlice';

describe('level change', () => {
  it('is announced once per level, and a tick is not', async () => {
    const { services } = await launchRunningStore();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    tickEachMinute(services, 60);

    expect(announce.mock.calls.flat()).toEqual([
      'INITIAL WARNING, 5 min to minimum',
      'LAST WARNING, 2 min to minimum',
      'HOT EXPIRED, under 1 min past minimum',
    ]);
  });

  it('vibrates for the levels whose vibration is on', async () => {
    const { store, services } = await launchRunningStore();
    const { alertSignals } = store.getState().settings;
    store.dispatch(
      updateSettings({ alertSignals: { ...alertSignals, last: { hasSound: true, hasVibration: false } } }),
    );

    tickEachMinute(services, 60);

    expect(listOutputs(services, 'haptics')).toEqual(['warning', 'error']);
  });

  it('does not interrupt the tick when the haptics throw', async () => {
    const { services } = await launchRunningStore();
    const laterListener = jest.fn();
    services.clock.subscribeToTicks(laterListener);
    services.haptics.vibrate = () => {
      throw new Error('Simulated failure');
    };

    services.clock.advanceTime(55 * MINUTE_MS);

    expect(laterListener).toHaveBeenCalled();
  });
});
