import type { Page } from '@playwright/test';

import { createSampleRecords, LIGHT_SNOW, SAMPLE_NOW_MS } from '../../../dev/fakes/sampleRecords';
import type { Aircraft } from '../../../src/services/aircraft/aircraft';
import { pressControl } from '../../preview/previewPage';
import type { Scenario } from '../Scenario';

const FLEET: Aircraft[] = [
  { id: 'a320', name: 'A320', flaps: 'retracted', wingSurface: 'aluminum', rotationSpeed: 'high115' },
  { id: 'b789', name: 'Boeing 787-9', flaps: 'extended', wingSurface: 'composite', rotationSpeed: 'high115' },
  { id: 'dhc6', name: 'DHC-6 Twin Otter', flaps: 'retracted', wingSurface: 'aluminum', rotationSpeed: 'low' },
];
const FLEET_RECORDS = { aircraft: { fleet: FLEET, selectedId: 'a320' } };

type ButtonName = string | RegExp;
type ScenarioOptions = Omit<Scenario, 'name' | 'runSteps'>;

async function pressButtons(page: Page, ...buttonNames: ButtonName[]): Promise<void> {
  for (const buttonName of buttonNames) await pressControl(page, 'button', buttonName);
}

async function openSettings(page: Page, ...buttonNames: ButtonName[]): Promise<void> {
  await pressControl(page, 'tab', 'Settings');
  await pressButtons(page, ...buttonNames);
}

function createSettingsScenario(
  name: string,
  buttonNames: ButtonName[],
  options?: ScenarioOptions,
): Scenario {
  return { name: `settings-${name}`, ...options, runSteps: (page) => openSettings(page, ...buttonNames) };
}

function createGateScenario(name: string, buttonNames: ButtonName[], options?: ScenarioOptions): Scenario {
  return {
    name: `subscription-${name}`,
    conditions: LIGHT_SNOW,
    entitlement: null,
    ...options,
    runSteps: (page) => pressButtons(page, 'Subscribe', ...buttonNames),
  };
}

const BUY = /^Subscribe for/;
const CHECK_FOR_UPDATE = [/^Guidelines/, 'Check for update'];
const SEND_TEST_ALERT = [/^Alerts/, 'Send test alert'];

export const SETTINGS_SCENARIOS: Scenario[] = [
  { name: 'launch-disclaimer', textsByKey: {} },
  { name: 'launch-aircraft', textsByKey: {}, runSteps: (page) => pressButtons(page, 'Accept and continue') },
  {
    name: 'launch-aircraft-incomplete',
    textsByKey: {},
    runSteps: (page) => pressButtons(page, 'Accept and continue', 'Save aircraft'),
  },
  { name: 'launch-settings-unreadable', textsByKey: { ...createSampleRecords(), settings: '{"vers' } },

  {
    name: 'aircraft-sheet',
    conditions: LIGHT_SNOW,
    records: FLEET_RECORDS,
    runSteps: (page) => pressButtons(page, /^Aircraft/),
  },
  {
    name: 'aircraft-edit',
    records: FLEET_RECORDS,
    runSteps: (page) => pressButtons(page, /^Aircraft/, 'Edit A320'),
  },
  {
    name: 'aircraft-delete-question',
    runSteps: (page) => pressButtons(page, /^Aircraft/, 'Edit A320', 'Delete aircraft'),
  },

  createGateScenario('loading', [], { switches: { store: 'hangs' } }),
  createGateScenario('ready', []),
  createGateScenario('purchasing', [BUY], { switches: { purchase: 'hangs' } }),
  createGateScenario('cancelled', [BUY], { switches: { purchase: 'cancelled' } }),
  createGateScenario('refused', [BUY], { switches: { purchase: 'refused' } }),
  createGateScenario('pending', [BUY], { switches: { purchase: 'pending' } }),
  createGateScenario('unavailable', [], { switches: { store: 'unreachable' } }),
  createGateScenario('not-found', ['Restore purchase']),
  createGateScenario('lapsed', [], { entitlement: { expiresAt: SAMPLE_NOW_MS } }),
  { name: 'subscription-active', runSteps: (page) => openSettings(page, /^Subscription/) },

  createSettingsScenario('index', []),
  createSettingsScenario('operator', [/^Operator rules/], {
    settings: { opsEmail: 'ops@example.com', isDegreeSpecificAllowed: true },
  }),
  createSettingsScenario('aircraft', [/^Aircraft, A320$/], { records: FLEET_RECORDS }),
  createSettingsScenario('aircraft-empty', [/^Aircraft, A320$/, 'Edit A320', 'Delete aircraft', 'Delete']),
  createSettingsScenario('units', [/^Units/]),
  createSettingsScenario('about', [/^About/]),
  createSettingsScenario('data-sources', [/^About/, 'Open-source licences', 'Close']),
  createSettingsScenario('licences', [/^About/, 'Open-source licences']),
  createSettingsScenario('licence-text', [/^About/, 'Open-source licences', /^Inter/]),
  createSettingsScenario('alerts-sent', SEND_TEST_ALERT),
  createSettingsScenario('alerts-denied', SEND_TEST_ALERT, { switches: { alertPermission: 'denied' } }),
  createSettingsScenario('update-checking', CHECK_FOR_UPDATE, { switches: { updateServer: 'hangs' } }),
  createSettingsScenario('update-found', CHECK_FOR_UPDATE, { switches: { updateFile: 'newer' } }),
  createSettingsScenario('update-none', CHECK_FOR_UPDATE),
  createSettingsScenario('update-failed', CHECK_FOR_UPDATE, { switches: { updateServer: 'unreachable' } }),
  createSettingsScenario('update-offline', CHECK_FOR_UPDATE, { switches: { network: 'offline' } }),
  createSettingsScenario('update-outdated', [/^Guidelines/], { nowMs: Date.parse('2027-10-20T05:12:00Z') }),
  {
    name: 'settings-update-deferred',
    conditions: LIGHT_SNOW,
    switches: { updateFile: 'newer' },
    runSteps: async (page) => {
      await pressButtons(page, 'Start timer', /^Now,/);
      await openSettings(page, ...CHECK_FOR_UPDATE);
    },
  },
  {
    name: 'settings-alerts',
    runSteps: async (page) => {
      await openSettings(page, /^Alerts/);
      await pressControl(page, 'switch', 'Initial warning sound');
    },
  },
  {
    name: 'settings-invalid-address',
    runSteps: async (page) => {
      await openSettings(page, /^Operator rules/, /^Ops e-mail/);
      await page.getByLabel('E-mail address').fill('ops@example');
      await pressButtons(page, 'Save');
    },
  },
  {
    name: 'settings-invalid-lead-times',
    runSteps: async (page) => {
      await openSettings(page, /^Operator rules/, /^Warning lead times/);
      await page.getByLabel('Last warning').fill('8');
      await pressButtons(page, 'Save');
    },
  },
  {
    name: 'settings-discard-question',
    runSteps: async (page) => {
      await openSettings(page, /^Operator rules/, /^Ops e-mail/);
      await page.getByLabel('E-mail address').fill('ops@example.com');
      await pressButtons(page, 'Close');
    },
  },
];
