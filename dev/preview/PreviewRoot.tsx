import { useEffect, useState, type ReactNode } from 'react';

import { createPreviewServices } from './createPreviewServices';
import { PhoneFrame } from './PhoneFrame';
import { createDevDevice, type DevDevice } from '../controls/createDevDevice';
import { DevApp } from '../controls/DevApp';

declare global {
  interface Window {
    /** For the dev controls in the parent window, and for browser tests. */
    devDevice?: DevDevice;
  }
}

const MAX_TABLET_WIDTH_PX = 900;

/** The browser preview: the app alone on a narrow window, and at phone size beside the dev controls on a wide one. */
export function PreviewRoot(): ReactNode {
  return window.innerWidth > MAX_TABLET_WIDTH_PX ? <PhoneFrame /> : <PreviewApp />;
}

function PreviewApp(): ReactNode {
  const [device, setDevice] = useState(window.devDevice);

  useEffect(() => {
    void createPreviewServices(new URLSearchParams(window.location.search)).then((services) => {
      window.devDevice ??= createDevDevice(services);
      window.parent.postMessage('device-ready');
      setDevice(window.devDevice);
    });
  }, []);

  return (
    <>
      <style>{'* { scrollbar-width: none }'}</style>
      {device && <DevApp device={device} />}
    </>
  );
}
