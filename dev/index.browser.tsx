import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createBrowserServices } from './preview/createBrowserServices';
import { DesktopPreview } from './preview/DesktopPreview';
import { DEVICE_SIZES } from './preview/previewOptions';
import { simulateTextScale } from './preview/simulateTextScale';

const root = createRoot(document.getElementById('root') as HTMLElement);

// A window wider than any device gets the controls, and an iframe that loads this page again at device size.
if (window.innerWidth > DEVICE_SIZES.tabletLandscape.width) {
  root.render(<DesktopPreview />);
} else {
  const textScale = Number(new URLSearchParams(location.search).get('textScale') ?? 1);
  if (textScale !== 1) simulateTextScale(textScale);
  window.fakeServices = createBrowserServices(window.previewOptions);
  root.render(<App services={window.fakeServices} />);
}
