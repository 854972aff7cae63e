import { formatSize, STATUS_LABELS } from '@silkfold/core/scarf/labels';
import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { RADII, SHADOWS, SPACING } from '@silkfold/core/theme/tokens';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CollectionView } from './useCollectionView';
import { Icon } from '../../components/Icon';
import { ScarfImage } from '../../components/ScarfImage';
import { ScarfRow } from '../../components/ScarfRow';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';
import { layoutStyles } from '../../theme/layout';

/** Half of the gap between two columns. */
export const CARD_MARGIN = SPACING.md / 2;

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Select' }];

interface CardContentProps {
  entry: ScarfEntry;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  /** A gallery card that spans the window is too large for its thumbnail. */
  isFullWidth: boolean;
}

interface ScarfCardProps extends CardContentProps {
  view: CollectionView;
  onOpen: (scarfId: string) => void;
  onToggle: (scarfId: string) => void;
}

export const ScarfCard = memo(function ScarfCard({
  entry,
  isSelected,
  isFullWidth,
  view,
  onOpen,
  onToggle,
}: ScarfCardProps): ReactNode {
  const styles = useStyles();
  const { designName, designer, year, status } = entry.scarf;
  const isSelecting = isSelected !== undefined;
  const Content = view === 'gallery' ? GalleryContent : ListContent;
  return (
    <Touchable
      testID="scarf-card"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={designName}
      aria-checked={isSelected}
      accessibilityValue={{
        text: [designer, year, STATUS_LABELS[status]].filter(Boolean).join(', '),
      }}
      accessibilityActions={isSelecting ? undefined : ACCESSIBILITY_ACTIONS}
      style={styles[view]}
      onPress={() => (isSelecting ? onToggle(entry.id) : onOpen(entry.id))}
      onLongPress={() => onToggle(entry.id)}
      onAccessibilityAction={() => onToggle(entry.id)}
    >
      <Content entry={entry} isSelected={isSelected} isFullWidth={isFullWidth} />
    </Touchable>
  );
});

function GalleryContent({ entry, isSelected, isFullWidth }: CardContentProps): ReactNode {
  const styles = useStyles();
  const { designName, designer, status } = entry.scarf;
  return (
    <>
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <ScarfImage
          photo={getCoverPhoto(entry)}
          variant={isFullWidth ? 'large' : 'thumbnail'}
          style={layoutStyles.fill}
        />
      </View>
      <View style={styles.line}>
        <Text variant="name" numberOfLines={1} style={layoutStyles.fill}>
          {designName}
        </Text>
        <SelectionMark isSelected={isSelected} />
      </View>
      <View style={styles.line}>
        <Text variant="small" color="textSecondary" numberOfLines={1} style={layoutStyles.fill}>
          {designer}
        </Text>
        <StatusBadge status={status} />
      </View>
    </>
  );
}

function ListContent({ entry, isSelected }: CardContentProps): ReactNode {
  const styles = useStyles();
  const { scarf } = entry;
  return (
    <ScarfRow
      entry={entry}
      details={[scarf.designer, [scarf.year, formatSize(scarf)].filter(Boolean).join(' · ')]}
      accessory={
        <>
          <SelectionMark isSelected={isSelected} />
          <StatusBadge status={scarf.status} />
        </>
      }
      style={isSelected && styles.selectedRow}
    />
  );
}

function SelectionMark({ isSelected }: Pick<CardContentProps, 'isSelected'>): ReactNode {
  const styles = useStyles();
  if (isSelected === undefined) return null;
  return (
    <View style={styles.mark}>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => {
  const outline = { outlineStyle: 'solid', outlineColor: colors.primary, outlineWidth: 2 } as const;
  return {
    gallery: { gap: 2, marginHorizontal: CARD_MARGIN, marginBottom: SPACING.xl },
    list: { marginHorizontal: CARD_MARGIN, marginBottom: SPACING.sm },
    frame: {
      aspectRatio: 1,
      marginBottom: SPACING.sm,
      borderRadius: RADII.photo,
      boxShadow: SHADOWS.photo,
    },
    selectedFrame: { ...outline, outlineOffset: 2 },
    selectedRow: outline,
    line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    // The mark is taller than a line of text, and must not change the card's height.
    mark: { marginVertical: -SPACING.xs },
  };
});
