import { PRIVACY_PROMISE, PRIVACY_SECTIONS } from '@silkfold/core/content/privacy';
import { BRAND_TAGLINE } from '@silkfold/core/theme/brandMark';
import { RADII, SPACING } from '@silkfold/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { FeatureList } from '../../components/FeatureList';
import { StackHeader } from '../../components/Header';
import { Screen, ScreenContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../context/AppContext';
import { createStyleHook } from '../../theme/createStyleHook';

export function AboutScreen(): ReactNode {
  const styles = useStyles();
  const { appVersion } = useServices();
  return (
    <Screen>
      <StackHeader title="About and privacy" />
      <ScreenContent>
        <View style={styles.brand}>
          <View style={styles.appIcon}>
            <BrandMark size={62} color="onPrimary" />
          </View>
          <Text variant="display">Silkfold</Text>
          <Text variant="storyItalic" color="textSecondary" align="center">
            {BRAND_TAGLINE}
          </Text>
          <Text variant="small" color="textSecondary" align="center">
            Version {appVersion}
          </Text>
        </View>
        <Card style={styles.card}>
          <Text role="heading" variant="heading">
            {PRIVACY_PROMISE.replaceAll('. ', '.\n')}
          </Text>
          <FeatureList features={PRIVACY_SECTIONS} />
        </Card>
      </ScreenContent>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  brand: { alignItems: 'center', paddingBottom: SPACING.sm },
  appIcon: {
    padding: SPACING.md,
    marginBottom: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
  },
  card: { gap: SPACING.lg },
}));
