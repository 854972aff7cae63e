import { canNameRow, type ImportRow } from '@silkfold/core/import/convertRow';
import { formatNameRowLabel, NAME_ROW_TEXT } from '@silkfold/core/import/nameRowText';
import {
  describeCells,
  describeFields,
  describeUnparsedValues,
  ROW_PROBLEM_TEXT,
} from '@silkfold/core/import/previewText';
import { SPACING } from '@silkfold/core/theme/tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useServices } from '../../context/AppContext';
import { layoutStyles } from '../../theme/layout';

interface PreviewRowProps {
  row: ImportRow;
  isInvalid: boolean;
  keepsUnparsedValues: boolean;
  onName: (row: ImportRow) => void;
}

export const PreviewRow = memo(function PreviewRow(props: PreviewRowProps): ReactNode {
  return (
    <View testID="import-row" style={[layoutStyles.column, styles.container]}>
      {props.isInvalid ? <InvalidRow {...props} /> : <ValidRow {...props} />}
    </View>
  );
});

function ValidRow({ row, keepsUnparsedValues }: PreviewRowProps): ReactNode {
  const { locale } = useServices().region;
  const details = describeFields(row, locale).join('\n');
  const unparsedText = describeUnparsedValues(row, keepsUnparsedValues);
  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <Text variant="name" numberOfLines={2} style={layoutStyles.fill}>
          {row.fields.designName}
        </Text>
        <StatusBadge status={row.fields.status} />
      </View>
      {details !== '' && (
        <Text variant="small" color="textSecondary">
          {details}
        </Text>
      )}
      {unparsedText !== '' && (
        <Text variant="small" color="unsure" numberOfLines={3}>
          {unparsedText}
        </Text>
      )}
    </Card>
  );
}

function InvalidRow({ row, onName }: PreviewRowProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View accessible style={layoutStyles.fill}>
          <Text variant="overline" color="accent">
            Row {row.rowNumber}
          </Text>
          <Text variant="bodyStrong">{row.problem && ROW_PROBLEM_TEXT[row.problem]}</Text>
        </View>
        {canNameRow(row) && (
          <Chip
            label={NAME_ROW_TEXT.openLabel}
            aria-label={formatNameRowLabel(row)}
            color="primary"
            onPress={() => onName(row)}
          />
        )}
      </View>
      <Text variant="small" color="textSecondary" numberOfLines={2}>
        {describeCells(row)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.sm },
  card: { gap: SPACING.xs, paddingVertical: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
