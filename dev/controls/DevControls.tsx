import { SPACING } from '@silkfold/core/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { DevDevice } from './createDevDevice';
import { DEV_SWITCH_LABELS, type DevSwitchName } from './devSwitches';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { Chip, ChipGroup } from '../../src/components/Chip';
import { Field } from '../../src/components/Field';
import { Text } from '../../src/components/Text';
import { TextField } from '../../src/components/TextField';
import { layoutStyles } from '../../src/theme/layout';

const BILLING_OUTCOMES = [
  'success',
  'cancelled',
  'failed',
  'offline',
  'store-unavailable',
] as const;
const SHORT_VALIDITY_MS = 60_000;

export function DevControls({
  device,
  children,
}: {
  device: DevDevice;
  children: ReactNode;
}): ReactNode {
  const switches = useStore(device.switches);
  const { outcome, validityMs, purchase } = useStore(device.billing);
  const [countText, setCountText] = useState('5000');

  return (
    <Card>
      <Text role="heading" variant="heading">
        Dev controls
      </Text>
      <ChipGroup>
        <Chip label="Load the sample collection" onPress={() => device.addSampleScarves()} />
        <Chip label="Restart the app" onPress={() => device.restartApp()} />
        <Chip label="Reset the device" color="danger" onPress={() => device.resetDevice()} />
        {children}
      </ChipGroup>
      <View style={styles.row}>
        <TextField
          label="Generated scarves"
          inputMode="numeric"
          value={countText}
          onChangeText={setCountText}
          containerStyle={layoutStyles.fill}
        />
        <Button
          label="Generate"
          variant="secondary"
          disabled={!/^\d+$/.test(countText)}
          onPress={() => device.addGeneratedScarves(Number(countText))}
        />
      </View>
      <Field label="Conditions">
        <ChipGroup>
          {(Object.keys(DEV_SWITCH_LABELS) as DevSwitchName[]).map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={DEV_SWITCH_LABELS[name]}
              isSelected={switches[name]}
              onPress={() => device.switches.setState({ [name]: !switches[name] })}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label="App store">
        <ChipGroup>
          {BILLING_OUTCOMES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={option}
              isSelected={option === outcome}
              onPress={() => device.billing.setState({ outcome: option })}
            />
          ))}
          <Chip
            role="checkbox"
            label="Purchases last a minute"
            isSelected={validityMs !== null}
            onPress={() =>
              device.billing.setState({
                validityMs: validityMs === null ? SHORT_VALIDITY_MS : null,
              })
            }
          />
          <Chip label="Grant Premium" onPress={() => device.buyPremium()} />
          <Chip
            label="Refund"
            disabled={purchase === null}
            onPress={() => device.refundPremium()}
          />
        </ChipGroup>
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
});
