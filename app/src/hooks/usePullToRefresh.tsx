import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useColors } from './useColors';

/** A list's `refreshControl`, which spins until `refresh` settles. Browsers have their own. */
export function usePullToRefresh(refresh?: () => unknown) {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh || Platform.OS === 'web') return undefined;

  const run = async () => {
    setRefreshing(true);
    await Promise.allSettled([refresh()]);
    setRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={run}
      tintColor={colors.brand.text}
      colors={[colors.brand.text]}
      progressBackgroundColor={colors.card}
    />
  );
}
