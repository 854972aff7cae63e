import { COLORS, SHADOWS, SPACING } from '@silkfold/core/theme/tokens';
import { useFonts } from 'expo-font';
import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';

import { PULL_DOWN_EVENT } from './PreviewRefreshControl';
import { Chip } from '../../src/components/Chip';
import { FONT_ASSETS } from '../../src/theme/typography';
import type { DevDevice } from '../controls/createDevDevice';
import { DevControls } from '../controls/DevControls';

/** An iframe gives the app a phone-sized window, which its layout reads. */
export function PhoneFrame(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<DevDevice>();
  useFonts(FONT_ASSETS);

  useEffect(() => {
    const readDevice = (): void => setDevice(frameRef.current?.contentWindow?.devDevice);
    window.addEventListener('message', readDevice);
    return () => window.removeEventListener('message', readDevice);
  }, []);

  return (
    <div style={styles.page}>
      <iframe ref={frameRef} title="Silkfold" src={window.location.href} style={styles.frame} />
      <aside style={styles.controls}>
        {device && (
          <DevControls device={device}>
            <Chip
              label="Pull down"
              onPress={() =>
                frameRef.current?.contentWindow?.dispatchEvent(new Event(PULL_DOWN_EVENT))
              }
            />
            <Chip label="Open another device" onPress={openNextDevice} />
          </DevControls>
        )}
      </aside>
    </div>
  );
}

function openNextDevice(): void {
  const url = new URL(window.location.href);
  url.searchParams.set('device', String(Number(url.searchParams.get('device') ?? 1) + 1));
  window.open(url);
}

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxxl,
    background: COLORS.light.border,
  },
  frame: {
    width: 390,
    height: 'min(844px, 96vh)',
    border: 0,
    borderRadius: SPACING.xxl,
    boxShadow: SHADOWS.floating,
  },
  controls: { width: 360, maxHeight: '96vh', overflowY: 'auto' },
} satisfies Record<string, CSSProperties>;
