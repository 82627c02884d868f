import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { refreshEntities } from '../../lib/query-client';
import { useColors } from '../../theme';

/** Pull to refresh, for a scroll view's `refreshControl`. It refetches all that is on show. */
export function useRefreshControl() {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await refreshEntities(['all']);
    setRefreshing(false);
  }

  if (Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
