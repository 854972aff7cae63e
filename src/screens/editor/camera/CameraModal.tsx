import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { CameraScreen, type CameraScreenProps } from './CameraScreen';
import { DarkThemeProvider } from '../../../context/ThemeContext';

/** A closed Modal unmounts its children, which releases the camera. */
export function CameraModal({
  isOpen,
  ...screenProps
}: CameraScreenProps & { isOpen: boolean }): ReactNode {
  return (
    <Modal
      visible={isOpen}
      animationType="slide"
      presentationStyle="fullScreen"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={screenProps.onClose}
    >
      <DarkThemeProvider>
        <CameraScreen {...screenProps} />
      </DarkThemeProvider>
    </Modal>
  );
}
