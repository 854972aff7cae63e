import type { CollectionQuery } from '@silkfold/core/collection/query';
import { useNavigate, useSearchParams } from 'react-router';

import { useSettingsStore, useStores } from '../../hooks/useStores';
import { createQueryParams } from '../../navigation/queryParams';

const COLLECTION_VIEWS = ['gallery', 'table'] as const;
type CollectionView = (typeof COLLECTION_VIEWS)[number];

interface CollectionUrl {
  view: CollectionView;
  getViewPath: (view: CollectionView) => string;
  changeQuery: (changes: Partial<CollectionQuery>) => void;
}

export function useCollectionUrl(): CollectionUrl {
  const { query } = useStores();
  const navigate = useNavigate();
  const [params] = useSearchParams();
  const defaultView = useSettingsStore((state) =>
    state.settings.defaultView === 'list' ? 'table' : 'gallery',
  );
  const view = COLLECTION_VIEWS.find((name) => name === params.get('view')) ?? defaultView;

  function getViewPath(targetView: CollectionView): string {
    const targetParams = createQueryParams(query.getState());
    if (targetView !== defaultView) targetParams.set('view', targetView);
    return `/?${targetParams}`;
  }

  function changeQuery(changes: Partial<CollectionQuery>): void {
    // Navigation is asynchronous, and a controlled input needs its value within the same event.
    query.getState().updateQuery(changes);
    void navigate(getViewPath(view), { replace: 'searchText' in changes });
  }

  return { view, getViewPath, changeQuery };
}
