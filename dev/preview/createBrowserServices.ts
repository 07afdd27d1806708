import { createSystemClock } from '../../src/services/clock/createSystemClock';
import { createFrozenClock } from '../fakes/createFakeClock';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { PreviewOptions } from './previewOptions';

export function createBrowserServices({ nowMs, switches }: PreviewOptions = {}): FakeServices {
  const baseClock = nowMs === undefined ? createSystemClock() : createFrozenClock(nowMs);
  return {
    ...createFakeServices({ baseClock, textsByKey: localStorage, switches }),
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => navigator.clipboard.writeText(text),
    },
  };
}
