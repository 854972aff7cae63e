import { useNavigation } from '@react-navigation/native';

import { useEntitlementStore } from './useStores';

/** Returns a function that opens Export, by way of Premium for a free user. */
export function useOpenExport(): () => void {
  const navigation = useNavigation();
  const isPremium = useEntitlementStore((state) => state.isPremium);
  return () =>
    isPremium
      ? navigation.navigate('Export')
      : navigation.navigate('Premium', { nextRoute: 'Export' });
}
