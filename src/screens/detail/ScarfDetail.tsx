import { useNavigation } from '@react-navigation/native';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { getLivePhotos } from '@silkfold/core/scarf/photos';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { SPACING, TYPE_SCALE } from '@silkfold/core/theme/tokens';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoCarousel } from './PhotoCarousel';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { ScarfFacts } from './ScarfFacts';
import { ScarfFootnote } from './ScarfFootnote';
import { Button } from '../../components/Button';
import { DeleteScarvesSheet } from '../../components/DeleteScarvesSheet';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenContent } from '../../components/Screen';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useScarfActions } from '../../hooks/useScarfActions';
import { layoutStyles } from '../../theme/layout';

export function ScarfDetail({ entry }: { entry: ScarfEntry }): ReactNode {
  const navigation = useNavigation();
  const nameOffsetRef = useRef(Infinity);
  const [isNameScrolledOut, setIsNameScrolledOut] = useState(false);
  const { id: scarfId, scarf } = entry;
  const photos = getLivePhotos(entry);
  const openEditor = (): void => navigation.navigate('ScarfEditor', { entry });
  const openLookbook = (): void => navigation.navigate('Lookbook', { scarfId });

  return (
    <Screen>
      <StackHeader
        title={isNameScrolledOut ? scarf.designName : undefined}
        right={
          <>
            <IconButton icon="book-outline" label="Lookbook" onPress={openLookbook} />
            <Button label="Edit" isCompact onPress={openEditor} />
          </>
        }
      />
      <ScreenContent
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setIsNameScrolledOut(contentOffset.y > nameOffsetRef.current + TYPE_SCALE.title.fontSize)
        }
      >
        {photos.length > 0 ? (
          <PhotoCarousel scarfId={scarfId} photos={photos} />
        ) : (
          <PhotoPlaceholder onAddPhoto={openEditor} />
        )}
        <View onLayout={({ nativeEvent }) => (nameOffsetRef.current = nativeEvent.layout.y)}>
          <Text role="heading" variant="title" selectable>
            {scarf.designName}
          </Text>
          <View style={styles.byline}>
            {scarf.designer !== null && (
              <Text color="textSecondary" style={layoutStyles.fill}>
                {scarf.designer}
              </Text>
            )}
            <StatusBadge status={scarf.status} />
          </View>
        </View>
        <ScarfFacts scarf={scarf} />
        <Button
          label={ACTION_LABELS.openLookbook}
          icon="book-outline"
          variant="secondary"
          style={styles.lookbookButton}
          onPress={openLookbook}
        />
        <DeleteButton entry={entry} />
        <ScarfFootnote entry={entry} />
      </ScreenContent>
    </Screen>
  );
}

function DeleteButton({ entry }: { entry: ScarfEntry }): ReactNode {
  const navigation = useNavigation();
  const { deleteScarves } = useScarfActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function deleteScarf(): void {
    // Leaving first keeps the deleted state from showing during the transition.
    navigation.goBack();
    void deleteScarves([entry]);
  }

  return (
    <>
      <Button
        label="Delete scarf"
        icon="trash-outline"
        variant="dangerText"
        onPress={() => setIsSheetOpen(true)}
      />
      <DeleteScarvesSheet
        entries={[entry]}
        isOpen={isSheetOpen}
        onConfirm={deleteScarf}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, marginTop: 2 },
  lookbookButton: { marginTop: SPACING.xs },
});
