import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeSwitches } from '../fakes/fakeSwitches';

export const DEVICE_SIZES = {
  smallPhone: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};
export type DeviceName = keyof typeof DEVICE_SIZES;

export interface PreviewOptions {
  /** Freezes the clock at this time. */
  nowMs?: number;
  switches?: Partial<FakeSwitches>;
}

declare global {
  interface Window {
    /** Set by a browser test before the page loads. */
    previewOptions?: PreviewOptions;
    /** Set by the preview, for its controls and for browser tests. */
    fakeServices: FakeServices;
  }
}
