import type { Page } from '@playwright/test';

import { LIGHT_SNOW } from '../../../dev/fakes/sampleRecords';
import { createSampleLog } from '../../../dev/fakes/sampleSession';
import { MINUTE_MS } from '../../../src/services/clock/Clock';
import { advanceClock, pressControl } from '../../preview/previewPage';
import type { Scenario } from '../Scenario';

/** A string or a pattern presses that button, and a number advances the clock by that many minutes. */
type Step = string | RegExp | number | ((page: Page) => Promise<void>);

const START: Step[] = ['Start timer', /^Now/];
const RUNNING: Step[] = [...START, 16.6];
const FULL_LOG = { records: createSampleLog(30) };

function openTab(name: string): Step {
  return (page) => pressControl(page, 'tab', name);
}

function chooseOption(name: RegExp): Step {
  return (page) => pressControl(page, 'radio', name);
}

function createScenario(name: string, steps: Step[], options: Partial<Scenario> = {}): Scenario {
  return {
    name: `timer-${name}`,
    conditions: LIGHT_SNOW,
    ...options,
    runSteps: async (page) => {
      for (const step of steps) {
        if (typeof step === 'function') await step(page);
        else if (typeof step === 'number') await advanceClock(page, Math.round(step * MINUTE_MS));
        else await pressControl(page, 'button', step);
      }
    },
  };
}

export const TIMER_SCENARIOS: Scenario[] = [
  createScenario('none', [openTab('Timer')]),
  createScenario('none-with-log', [openTab('Timer')], FULL_LOG),
  createScenario('unreadable', [openTab('Timer')], { records: { timer: 'unreadable' } }),
  createScenario('start', ['Start timer']),
  createScenario('start-refused', [
    'Start timer',
    /^Set UTC time/,
    (page) => page.getByLabel('Time (hh:mm)').fill('04:05'),
  ]),
  createScenario('running', RUNNING),
  createScenario('initial-warning', [...START, 50.4]),
  createScenario('last-warning', [...START, 53.7]),
  createScenario('expired', [...START, 58.2]),
  createScenario('past-maximum', [...START, 118]),
  createScenario('twelve-hours', START, { conditions: { temperatureC: -3, weather: 'activeFrost' } }),
  createScenario('end-time-display', RUNNING, { settings: { endDisplay: 'device', startClock: 'device' } }),
  createScenario('allowance-expired', [...START, 27], {
    conditions: { ...LIGHT_SNOW, weather: 'icePelletsWithFreezingDrizzle' },
    fluid: { fluidId: 'clariant-safewing-mp-iv-launch' },
  }),
  createScenario('cautions-outdated-season', [...START, 1], {
    conditions: { ...LIGHT_SNOW, authority: 'TC' },
    fluid: { mixture: '50/50' },
    nowMs: Date.parse('2027-10-20T05:12:00Z'),
  }),
  createScenario('edit-start', [...RUNNING, /^Start, /, 'One minute earlier']),
  createScenario('later-start-question', [...RUNNING, /^Start, /, 'One minute later', 'Save start time']),
  createScenario('weather-change', [...RUNNING, 'Weather changed', chooseOption(/^Moderate/)]),
  createScenario('weather-change-ends', [...RUNNING, 'Weather changed', chooseOption(/^Heavy/)]),
  createScenario('shortened', [...RUNNING, 'Weather changed', chooseOption(/^Moderate/), 'Confirm weather']),
  createScenario('no-holdover', [...RUNNING, 'Weather changed', chooseOption(/^Heavy/), 'Confirm weather']),
  createScenario('shorter-time-offer', [...RUNNING, openTab('HOT'), chooseOption(/^Moderate/)]),
  createScenario('bar-last-warning', [...START, 53.7, openTab('HOT')]),
  createScenario('stopped', [...RUNNING, 'Stop', 'Stop timer']),
  createScenario('alerts-off', RUNNING, { switches: { alertPermission: 'denied' } }),
  createScenario('alerts-late', RUNNING, { switches: { alertPermission: 'inexact' } }),
  createScenario('alerts-failed', RUNNING, { switches: { alertScheduling: 'fails' } }),
  createScenario('clock-set-back', [...RUNNING, -10]),
  createScenario('replace-question', [...RUNNING, openTab('HOT'), ...START]),
  createScenario('stop-question', [...RUNNING, 'Stop']),
  createScenario('reset-question', [...RUNNING, 'Reset']),
  createScenario('report-details', [...RUNNING, /^Report details/]),
  createScenario('no-mail-account', [...RUNNING, 'E-mail ops'], { switches: { mailAccount: 'missing' } }),
  createScenario('log-empty', [openTab('Timer'), 'Log']),
  createScenario('log-full', [openTab('Timer'), 'Log'], FULL_LOG),
  createScenario('log-unreadable', [openTab('Timer'), 'Log'], {
    records: { ...createSampleLog(3), 'log/entry-1': 'unreadable' },
  }),
  createScenario('log-entry', [openTab('Timer'), 'Log', /WCK402/], FULL_LOG),
  createScenario('log-undo-delete', [openTab('Timer'), 'Log', /WCK402/, 'Delete'], FULL_LOG),
];
