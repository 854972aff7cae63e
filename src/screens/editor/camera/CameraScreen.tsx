import type { SourceImage } from '@silkfold/core/editor/importPhoto';
import { SPACING } from '@silkfold/core/theme/tokens';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraFrame } from './CameraFrame';
import { FlashButton } from './FlashButton';
import { SHUTTER_SIZE, ShutterButton } from './ShutterButton';
import { Button } from '../../../components/Button';
import { FixedBar } from '../../../components/FixedBar';
import { StackHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useServices } from '../../../context/AppContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { FlashMode, ViewfinderHandle } from '../../../services/editor/editorServices';
import { layoutStyles } from '../../../theme/layout';

type CameraStatus = 'starting' | 'ready' | 'capturing' | 'capture-failed' | 'unavailable';

const ERROR_BY_STATUS: Partial<Record<CameraStatus, string>> = {
  'capture-failed': 'That photograph couldn’t be taken. Try again.',
  unavailable: 'The camera couldn’t start. Close it and try again, or choose from your library.',
};

export interface CameraScreenProps {
  /** The caller releases `image`. `onClose` follows. */
  onAccept: (image: SourceImage) => void;
  onClose: () => void;
}

export function CameraScreen({ onAccept, onClose }: CameraScreenProps): ReactNode {
  const { Viewfinder, photoEncoder, playHaptic } = useServices();
  const bottomInset = useBottomInset();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const isAcceptedRef = useRef(false);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const [picture, setPicture] = useState<SourceImage | null>(null);
  const error = ERROR_BY_STATUS[status];

  useAnnouncement(error);
  useEffect(() => {
    return () => {
      if (picture && !isAcceptedRef.current) void photoEncoder.releaseSource(picture.uri);
    };
  }, [picture, photoEncoder]);

  async function takePicture(): Promise<void> {
    if (viewfinderRef.current === null) return;
    playHaptic('impact');
    setStatus('capturing');
    try {
      setPicture(await viewfinderRef.current.takePicture());
      setStatus('ready');
    } catch {
      setStatus('capture-failed');
    }
  }

  function acceptPicture(image: SourceImage): void {
    // The button can be pressed again during the modal's closing transition.
    if (isAcceptedRef.current) return;
    isAcceptedRef.current = true;
    onAccept(image);
    onClose();
  }

  return (
    <Screen>
      <StatusBar style="light" />
      <StackHeader
        left={<IconButton icon="close" label="Close the camera" onPress={onClose} />}
        right={!picture && <FlashButton mode={flashMode} onChange={setFlashMode} />}
      />
      <CameraFrame picture={picture}>
        <Viewfinder
          ref={viewfinderRef}
          flashMode={flashMode}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('unavailable')}
        />
      </CameraFrame>
      <FixedBar
        style={[layoutStyles.column, styles.footer, { paddingBottom: bottomInset + SPACING.lg }]}
      >
        <Text color={error ? 'danger' : 'textSecondary'} align="center">
          {error ?? (picture ? 'Happy with this one?' : 'Fit the scarf inside the square')}
        </Text>
        <View style={styles.actions}>
          {picture ? (
            <>
              <Button
                label="Retake"
                variant="secondary"
                style={layoutStyles.fill}
                onPress={() => setPicture(null)}
              />
              <Button
                label="Use photo"
                style={layoutStyles.fill}
                onPress={() => acceptPicture(picture)}
              />
            </>
          ) : (
            <ShutterButton
              isEnabled={status === 'ready' || status === 'capture-failed'}
              onPress={takePicture}
            />
          )}
        </View>
      </FixedBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.lg, paddingTop: SPACING.lg },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minHeight: SHUTTER_SIZE,
  },
});
