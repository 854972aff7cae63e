import { StackActions, useNavigation } from '@react-navigation/native';
import { formatPosition } from '@silkfold/core/content/counts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PagingProps } from './Pager';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';

const PAGING_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LookbookHeaderProps extends PagingProps {
  /** Undefined on the locked page. */
  scarfId: string | undefined;
  scarfCount: number;
}

export function LookbookHeader({
  pageIndex,
  pageCount,
  onSelectPage,
  scarfId,
  scarfCount,
}: LookbookHeaderProps): ReactNode {
  const navigation = useNavigation();
  const positionText = scarfId === undefined ? 'Premium' : formatPosition(pageIndex, scarfCount);

  function openDetail(): void {
    // Reusing the Detail that opened the lookbook keeps the stack from growing with each round trip.
    const hasDetail = navigation.getState()?.routes.some((route) => route.name === 'ScarfDetail');
    navigation.dispatch(StackActions[hasDetail ? 'popTo' : 'push']('ScarfDetail', { scarfId }));
  }

  return (
    <StackHeader
      left={<IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />}
      right={
        scarfId !== undefined && (
          <IconButton icon="information-circle-outline" label="Details" onPress={openDetail} />
        )
      }
    >
      {pageCount > 0 && (
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Page"
          aria-valuetext={positionText}
          accessibilityActions={PAGING_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onSelectPage(pageIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
        >
          <Text variant="overline" align="center">
            {positionText}
          </Text>
        </View>
      )}
    </StackHeader>
  );
}
