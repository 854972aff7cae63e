import { getCoverPhoto } from '@silkfold/core/scarf/photos';
import type { ScarfEntry } from '@silkfold/core/scarf/schema';
import { COLORS, SHADOWS, SPACING } from '@silkfold/core/theme/tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScarfImage } from '../../components/ScarfImage';
import { Text } from '../../components/Text';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';

// On a shorter window, the pages would push the formats out of view.
const MIN_WINDOW_HEIGHT = 640;
const MAX_PAGE_WIDTH = 200;
const SIDE_PAGE_SCALE = 0.76;
const TEXT_LINE_WIDTHS = ['70%', '90%', '80%'] as const;

/** Miniatures of up to three catalogue pages, preferring scarves that have a photo. */
export const PagePreviews = memo(function PagePreviews({
  entries,
}: {
  entries: readonly ScarfEntry[];
}): ReactNode {
  const { width, height } = useWindowDimensions();
  const scaledHeight = useScaledWindowSize().height;
  if (scaledHeight < MIN_WINDOW_HEIGHT) return null;

  const pageWidth = Math.min(MAX_PAGE_WIDTH, width * 0.345, height * 0.165);
  const illustratedEntries = entries.filter((entry) => getCoverPhoto(entry)?.thumbnailFileName);
  const [center, right, left] = illustratedEntries.length > 0 ? illustratedEntries : entries;
  return (
    <View aria-hidden style={styles.row}>
      {left && <PagePreview entry={left} width={pageWidth * SIDE_PAGE_SCALE} />}
      {center && <PagePreview entry={center} width={pageWidth} />}
      {right && (
        <PagePreview entry={right} width={left ? pageWidth * SIDE_PAGE_SCALE : pageWidth} />
      )}
    </View>
  );
});

function PagePreview({ entry, width }: { entry: ScarfEntry; width: number }): ReactNode {
  return (
    <View style={[styles.page, { width, padding: width * 0.09, gap: width * 0.04 }]}>
      <ScarfImage photo={getCoverPhoto(entry)} style={styles.cover} />
      <Text
        variant="name"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.name, { fontSize: width * 0.06, lineHeight: width * 0.085 }]}
      >
        {entry.scarf.designName}
      </Text>
      {TEXT_LINE_WIDTHS.map((lineWidth) => (
        <View key={lineWidth} style={[styles.textLine, { width: lineWidth }]} />
      ))}
    </View>
  );
}

// Paper is light in both themes.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  page: {
    alignItems: 'center',
    aspectRatio: 1 / Math.SQRT2,
    backgroundColor: COLORS.light.surface,
    boxShadow: SHADOWS.photo,
  },
  cover: { width: '100%', aspectRatio: 1, borderRadius: 0, backgroundColor: COLORS.light.muted },
  name: { color: COLORS.light.text },
  textLine: { height: 2, borderRadius: 1, backgroundColor: COLORS.light.border },
});
