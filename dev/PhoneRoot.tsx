import { COLORS, RADII } from '@silkfold/core/theme/tokens';
import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { DEV_PORTS, WEBSITE_PORT } from './backend/ports';
import { createDevDevice } from './controls/createDevDevice';
import { DevApp } from './controls/DevApp';
import { DevControls } from './controls/DevControls';
import { createEmulatorBackend } from './firebase/createEmulatorBackend';
import { Chip } from '../src/components/Chip';
import { Touchable } from '../src/components/Touchable';
import { createAuthPersistence } from '../src/services/backend/connectToFirebase';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { layoutStyles } from '../src/theme/layout';

// The backend runs on the computer that serves the bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

const device = createDevDevice({
  ...createDeviceServices(),
  backend: createEmulatorBackend({
    host,
    ports: DEV_PORTS,
    appName: 'phone',
    persistence: createAuthPersistence(),
  }),
  websiteUrl: `http://${host}:${WEBSITE_PORT}`,
});

/** The app on a phone. The dev controls open from a handle on the left edge. */
export function PhoneRoot(): ReactNode {
  const [isControlsOpen, setIsControlsOpen] = useState(false);
  const closeControls = (): void => setIsControlsOpen(false);

  return (
    <>
      <DevApp device={device} />
      <Touchable
        aria-label="Dev controls"
        hitSlop={12}
        style={styles.handle}
        onPress={() => setIsControlsOpen(true)}
      />
      <Modal
        visible={isControlsOpen}
        presentationStyle="pageSheet"
        animationType="slide"
        onRequestClose={closeControls}
      >
        <SafeAreaView style={layoutStyles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <DevControls device={device}>
              <Chip label="Close" onPress={closeControls} />
            </DevControls>
          </ScrollView>
        </SafeAreaView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    left: -10,
    width: 20,
    height: 56,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.light.accent,
  },
});
