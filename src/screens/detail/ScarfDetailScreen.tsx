import { selectIsScarfLocked, selectUnlockedEntry } from '@silkfold/core/store/queryStore';
import type { ReactNode } from 'react';

import { LockedScarf } from './LockedScarf';
import { MissingScarf } from './MissingScarf';
import { ScarfDetail } from './ScarfDetail';
import { useQueryStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';

export function ScarfDetailScreen({ route }: RootScreenProps<'ScarfDetail'>): ReactNode {
  const { scarfId, completedAction } = route.params;
  const entry = useQueryStore((state) => selectUnlockedEntry(state, scarfId));
  const isLocked = useQueryStore((state) => selectIsScarfLocked(state, scarfId));

  if (entry) return <ScarfDetail key={scarfId} entry={entry} />;
  if (isLocked) return <LockedScarf scarfId={scarfId} completedAction={completedAction} />;
  return <MissingScarf scarfId={scarfId} />;
}
