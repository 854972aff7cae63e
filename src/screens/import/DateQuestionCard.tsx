import type { DateOrder } from '@silkfold/core/import/cells/dateCell';
import type { Mapping } from '@silkfold/core/import/mapping';
import { getDateQuestion } from '@silkfold/core/import/mappingText';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceTiles } from './ChoiceTiles';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

interface DateQuestionCardProps {
  mapping: Mapping;
  onChange: (dateOrder: DateOrder) => void;
}

export function DateQuestionCard({ mapping, onChange }: DateQuestionCardProps): ReactNode {
  const question = getDateQuestion(mapping);
  if (question === null) return null;

  const options = question.options.map(({ value, label, example }) => ({
    value,
    label: `${example}, ${label}`,
    content: (
      <>
        <Text variant="bodyStrong">{example}</Text>
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
      </>
    ),
  }));
  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          {question.title}
        </Text>
        <Text variant="small" color="textSecondary">
          {question.message}
        </Text>
      </View>
      <ChoiceTiles
        label={question.title}
        options={options}
        value={mapping.dateOrder}
        onChange={onChange}
      />
    </Card>
  );
}
