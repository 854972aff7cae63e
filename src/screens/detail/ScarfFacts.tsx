import { getAcquisitionFields, getDesignFields } from '@silkfold/core/scarf/labels';
import type { Scarf } from '@silkfold/core/scarf/schema';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { Text } from '../../components/Text';
import { useServices } from '../../context/AppContext';

export function ScarfFacts({ scarf }: { scarf: Scarf }): ReactNode {
  const { locale } = useServices().region;
  return (
    <>
      <Card>
        <FactGrid fields={getDesignFields(scarf)} />
      </Card>
      {scarf.notes !== '' && (
        <Card style={styles.story}>
          <Text role="heading" variant="overline" color="textSecondary">
            The story
          </Text>
          <Text variant="story" selectable>
            {scarf.notes}
          </Text>
        </Card>
      )}
      <Card>
        <FactGrid fields={getAcquisitionFields(scarf, locale)} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ story: { gap: 6 } });
