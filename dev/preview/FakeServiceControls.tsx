import { useEffect, useReducer, type ReactElement } from 'react';

import { HOUR_MS, MINUTE_MS } from '../../src/services/clock/Clock';
import { formatDayAndTime } from '../../src/services/clock/formatTime';
import type { FakeServices } from '../fakes/createFakeServices';
import { FAKE_SWITCHES, type FakeSwitches } from '../fakes/fakeSwitches';

const CLOCK_STEPS_MS = {
  '1 min': MINUTE_MS,
  '10 min': 10 * MINUTE_MS,
  '1 h': HOUR_MS,
  '30 days': 30 * 24 * HOUR_MS,
};

export function FakeServiceControls({ services }: { services: FakeServices }): ReactElement {
  // The fakes are mutable objects, so the controls read them again on each tick, without memoisation.
  'use no memo';
  const { clock, switches, outputs } = services;
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => clock.subscribeToTicks(forceRender), [clock]);

  function setSwitch(name: string, value: string): void {
    Object.assign(switches, { [name]: value });
    forceRender();
  }

  return (
    <>
      <h2>Clock · {formatDayAndTime(clock.getNowMs())} UTC</h2>
      {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
        <button key={label} onClick={() => clock.advanceTime(durationMs)}>
          +{label}
        </button>
      ))}
      <h2>Fake services</h2>
      {Object.entries(FAKE_SWITCHES).map(([name, { label, options }]) => (
        <label key={name}>
          {label}
          <select
            value={switches[name as keyof FakeSwitches]}
            onChange={(event) => setSwitch(name, event.target.value)}
          >
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      {outputs.length > 0 && <h2>Sent by the app</h2>}
      {outputs.toReversed().map(({ service, detail }, index) => (
        <pre key={outputs.length - index}>
          {service}: {detail}
        </pre>
      ))}
    </>
  );
}
