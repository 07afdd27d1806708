import { useRef, useState, type ReactElement } from 'react';

import type { FakeServices } from '../fakes/createFakeServices';
import { createSampleRecords } from '../fakes/sampleRecords';
import { FakeServiceControls } from './FakeServiceControls';
import { DEVICE_SIZES } from './previewOptions';

const TEXT_SCALES = [1, 1.5];

/** The window area, in pixels, that the controls and the margins take. */
const RESERVED_AREA = { width: 400, height: 40 };

export function DesktopPreview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [size, setSize] = useState(DEVICE_SIZES.phone);
  const [textScale, setTextScale] = useState(1);
  const [services, setServices] = useState<FakeServices>();
  const scale = Math.min(
    1,
    (window.innerWidth - RESERVED_AREA.width) / size.width,
    (window.innerHeight - RESERVED_AREA.height) / size.height,
  );

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.reload();
  }

  function reinstallApp(textsByKey: Record<string, string>): void {
    localStorage.clear();
    Object.assign(localStorage, textsByKey);
    restartApp();
  }

  return (
    <div className="desktop">
      <div style={{ width: size.width * scale, height: size.height * scale }}>
        <iframe
          ref={frameRef}
          title="Wingclock"
          src={`?textScale=${textScale}`}
          style={{ ...size, transform: `scale(${scale})` }}
          onLoad={(event) => setServices(event.currentTarget.contentWindow?.fakeServices)}
        />
      </div>
      <aside className="controls">
        <h2>Device</h2>
        {Object.values(DEVICE_SIZES).map((option) => (
          <button key={option.width} aria-pressed={option === size} onClick={() => setSize(option)}>
            {option.width} × {option.height}
          </button>
        ))}
        {TEXT_SCALES.map((option) => (
          <button key={option} aria-pressed={option === textScale} onClick={() => setTextScale(option)}>
            Text {option * 100} %
          </button>
        ))}
        <h2>App</h2>
        <button onClick={restartApp}>Restart</button>
        <button onClick={() => reinstallApp({})}>Fresh install</button>
        <button onClick={() => reinstallApp(createSampleRecords({}, Date.now()))}>Skip set-up</button>
        {services && <FakeServiceControls services={services} />}
      </aside>
    </div>
  );
}
