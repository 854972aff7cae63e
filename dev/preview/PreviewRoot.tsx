import { useEffect, useState, type ReactNode } from 'react';

import { createPreviewServices } from './createPreviewServices';
import { PhoneFrame } from './PhoneFrame';
import { simulateFontScale } from './simulateFontScale';
import { suppressClicksAfterDrag } from './suppressClicksAfterDrag';
import { createDevDevice, type DevDevice } from '../controls/createDevDevice';
import { DevApp } from '../controls/DevApp';

declare global {
  interface Window {
    /** For the dev controls in the parent window, and for browser tests. */
    devDevice?: DevDevice;
  }
}

const MAX_TABLET_WIDTH_PX = 900;

// In a browser, the native stack gives a covered screen `display: none`. FlashList would then measure
// each card as 0 high and mount ever more of them, so the screen keeps its layout instead.
const PREVIEW_STYLES = `
  * { scrollbar-width: none }
  #root div[style*="display: none"] { display: flex !important; visibility: hidden }
`;

const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale'));
if (fontScale > 0) simulateFontScale(fontScale);

/** The browser preview: the app alone on a narrow window, and at phone size beside the dev controls on a wide one. */
export function PreviewRoot(): ReactNode {
  return window.innerWidth > MAX_TABLET_WIDTH_PX ? <PhoneFrame /> : <PreviewApp />;
}

function PreviewApp(): ReactNode {
  const [device, setDevice] = useState(window.devDevice);

  useEffect(() => suppressClicksAfterDrag(), []);

  useEffect(() => {
    void createPreviewServices(new URLSearchParams(window.location.search)).then((services) => {
      window.devDevice ??= createDevDevice(services);
      window.parent.postMessage('device-ready');
      setDevice(window.devDevice);
    });
  }, []);

  return (
    <>
      <style>{PREVIEW_STYLES}</style>
      {device && <DevApp device={device} />}
    </>
  );
}
