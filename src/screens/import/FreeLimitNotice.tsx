import { getFreeLimitNotice } from '@silkfold/core/import/previewText';
import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useEntitlementStore } from '../../hooks/useStores';

interface FreeLimitNoticeProps {
  existingScarfCount: number;
  newScarfCount: number;
}

export function FreeLimitNotice({
  existingScarfCount,
  newScarfCount,
}: FreeLimitNoticeProps): ReactNode {
  const isPremium = useEntitlementStore((state) => state.isPremium);
  const notice = getFreeLimitNotice(existingScarfCount, newScarfCount, isPremium);
  return notice && <Notice icon="lock-closed-outline" {...notice} />;
}
