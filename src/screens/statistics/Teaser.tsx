import { useNavigation } from '@react-navigation/native';
import { TEASER_CHART } from '@silkfold/core/collection/statisticsChart';
import { STATISTICS_TEASER_TEXT } from '@silkfold/core/collection/statisticsText';
import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { SHADOWS, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartColumn } from './ChartColumn';
import { StackedStatusBar } from './StackedStatusBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ScarfIllustration } from '../../components/ScarfIllustration';
import { ScreenContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { layoutStyles } from '../../theme/layout';

const PLOT_HEIGHT = 76;
// On a shorter window, the scarves would push the message out of view.
const MIN_ILLUSTRATED_HEIGHT = 720;

export function Teaser(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenContent>
      <EmptyState illustration={<TeaserIllustration />} {...STATISTICS_TEASER_TEXT}>
        <Button label={ACTION_LABELS.viewPremium} onPress={() => navigation.navigate('Premium')} />
      </EmptyState>
    </ScreenContent>
  );
}

function TeaserIllustration(): ReactNode {
  const hasScarves = useScaledWindowSize().height >= MIN_ILLUSTRATED_HEIGHT;
  const { columnRatios, statuses } = TEASER_CHART;
  return (
    <View aria-hidden style={styles.illustration}>
      {hasScarves && <ScarfIllustration variant="premium" />}
      <Card style={[styles.card, hasScarves && styles.overlapping]}>
        <View style={styles.label}>
          <Icon name="lock-closed" size={13} color="primary" />
          <Text variant="overline" color="primary" allowFontScaling={false}>
            Premium
          </Text>
        </View>
        <View style={styles.plot}>
          {columnRatios.map((ratio, index) => (
            <View key={index} style={layoutStyles.fill}>
              <ChartColumn
                height={ratio * PLOT_HEIGHT}
                isLatest={index === columnRatios.length - 1}
              />
            </View>
          ))}
        </View>
        <StackedStatusBar rows={statuses} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  card: { width: 244 },
  overlapping: { marginTop: -52, boxShadow: SHADOWS.floating },
  label: {
    position: 'absolute',
    top: SPACING.lg,
    left: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  plot: { flexDirection: 'row', alignItems: 'flex-end' },
});
