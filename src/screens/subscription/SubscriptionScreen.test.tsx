import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { LIGHT_SNOW, SAMPLE_NOW_MS } from '../../../dev/fakes/sampleRecords';
import { SLOW_RESPONSE_DELAY_MS } from '../../../dev/fakes/simulateConnection';
import { getResultCard } from '../../../test/calculatorActions';
import {
  advanceClock,
  flushTimers,
  renderApp,
  restartApp,
  type TestAppOptions,
} from '../../../test/renderApp';
import { openSettingsPage } from '../../../test/settingsActions';
import { pressControl } from '../../../test/userActions';
import { PRODUCT_TIMEOUT_MS, STORE_REQUEST_TIMEOUT_MS } from '../../services/billing/billingThunks';
import { MINUTE_MS, SECOND_MS } from '../../services/clock/Clock';

const BUY_LABEL = 'Subscribe for €29.99';
const UNAVAILABLE_TEXT = 'Store unavailable, try again';

async function openGate(options: TestAppOptions = {}) {
  const services = await renderApp({ conditions: LIGHT_SNOW, entitlement: null, ...options });
  await pressControl('button', 'Subscribe');
  return services;
}

async function reportAccountChange(services: FakeServices, storeAccount: 'purchased' | 'refunded') {
  services.switches.storeAccount = storeAccount;
  await advanceClock(services, SECOND_MS);
  await flushTimers(SECOND_MS);
}

function expectTimeShown() {
  expect(getResultCard().getByText('0:55–1:50')).toBeOnTheScreen();
}

function expectTimeMasked() {
  expect(getResultCard().getByText('Subscription needed')).toBeOnTheScreen();
}

describe('gate', () => {
  it('opens the HOT tab with its times after a purchase', async () => {
    await openGate();
    await pressControl('button', BUY_LABEL);

    expectTimeShown();
  });

  it('opens the HOT tab after a purchase in the settings', async () => {
    await renderApp({ conditions: LIGHT_SNOW, entitlement: null });
    await openSettingsPage('Subscription');
    await pressControl('button', BUY_LABEL);

    expectTimeShown();
  });

  it('shows a purchase as active for one year', async () => {
    await openGate();
    await pressControl('button', BUY_LABEL);
    await openSettingsPage('Subscription');

    expect(screen.getByText('Active until 9 Jan 2028')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['refused', 'Purchase refused'],
    ['pending', 'Waiting for approval'],
  ] as const)('explains a %s purchase and unlocks nothing', async (purchase, expectedText) => {
    await openGate({ switches: { purchase } });
    await pressControl('button', BUY_LABEL);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();

    await pressControl('button', 'Back');
    expectTimeMasked();
  });

  it('unlocks when a pending purchase is approved', async () => {
    const services = await openGate({ switches: { purchase: 'pending' } });
    await pressControl('button', BUY_LABEL);
    await reportAccountChange(services, 'purchased');

    expectTimeShown();
  });

  it('disables both buttons until a slow store responds', async () => {
    const services = await openGate();
    services.switches.store = 'slow';
    await pressControl('button', BUY_LABEL);
    expect(screen.getByRole('button', { name: 'Waiting for the store', busy: true })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();

    await flushTimers(SLOW_RESPONSE_DELAY_MS);
    await flushTimers(SECOND_MS);
    expectTimeShown();
  });

  it.each(['unreachable', 'hangs'] as const)(
    'loads the price on a retry after the store was "%s"',
    async (store) => {
      const services = await openGate({ switches: { store } });
      await flushTimers(PRODUCT_TIMEOUT_MS);
      expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();

      services.switches.store = 'reachable';
      await pressControl('button', 'Try again');
      expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
    },
  );

  it.each([
    [BUY_LABEL, 'unreachable'],
    [BUY_LABEL, 'hangs'],
    ['Restore purchase', 'unreachable'],
    ['Restore purchase', 'hangs'],
  ] as const)('ends the wait for "%s" when the store is "%s"', async (label, store) => {
    const services = await openGate();
    services.switches.store = store;
    await pressControl('button', label);
    await flushTimers(STORE_REQUEST_TIMEOUT_MS);

    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: label })).toBeEnabled();
  });

  it('reports a restore that finds nothing', async () => {
    await openGate();
    await pressControl('button', 'Restore purchase');

    expect(screen.getByText('No purchase found')).toBeOnTheScreen();
  });

  it('does not repeat an earlier message when it opens again', async () => {
    await openGate();
    await pressControl('button', 'Restore purchase');
    await pressControl('button', 'Back');
    await pressControl('button', 'Subscribe');

    expect(screen.queryByText('No purchase found')).toBeNull();
  });

  it('restores a purchase made on another device', async () => {
    const services = await openGate();
    services.switches.storeAccount = 'purchased';
    await pressControl('button', 'Restore purchase');

    expectTimeShown();
  });

  it.each([
    [{ expiresAt: SAMPLE_NOW_MS }, /ran until 9 Jan 2027/],
    [{ active: false }, /refunded the purchase/],
    [{ season: '2025-2026' }, /covered Winter 2025-26/],
  ])('explains the ended subscription %j', async (entitlement, expectedText) => {
    await openGate({ entitlement });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('stored entitlement', () => {
  it.each(['online', 'offline'] as const)('persists across a restart while %s', async (network) => {
    const services = await openGate();
    await pressControl('button', BUY_LABEL);
    services.switches.network = network;
    await restartApp(services);

    expectTimeShown();
  });

  it('includes a purchase completed while the app was closed', async () => {
    await renderApp({ conditions: LIGHT_SNOW, entitlement: null, switches: { storeAccount: 'purchased' } });

    expectTimeShown();
  });

  it.each([{ store: 'unreachable' }, { store: 'hangs' }, { network: 'offline' }] as const)(
    'lasts exactly until its expiry with %j',
    async (switches) => {
      const entitlement = { expiresAt: SAMPLE_NOW_MS + MINUTE_MS };
      const services = await renderApp({ conditions: LIGHT_SNOW, entitlement, switches });
      await flushTimers(STORE_REQUEST_TIMEOUT_MS);
      await advanceClock(services, MINUTE_MS - 1);
      expectTimeShown();

      await advanceClock(services, 1);
      expectTimeMasked();
    },
  );

  it('ends when the store reports a refund', async () => {
    await reportAccountChange(await renderApp({ conditions: LIGHT_SNOW }), 'refunded');

    expectTimeMasked();
  });

  it('is refreshed on a return to the foreground', async () => {
    const services = await renderApp({ conditions: LIGHT_SNOW });
    services.switches.storeAccount = 'empty';
    act(() => services.lifecycle.returnToForeground());
    await flushTimers();

    expectTimeMasked();
  });
});
