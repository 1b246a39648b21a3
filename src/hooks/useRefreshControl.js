import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';
import { api } from '@/store/api/api';
import { colors } from '@/theme';

/** Returns a scroll view's `refreshControl`, which refetches `query`, the member and their stores. */
export function useRefreshControl(query) {
  const dispatch = useDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    setIsRefreshing(true);
    dispatch(api.util.invalidateTags(['Account', 'Store', 'StoreGroup']));
    if (!query.isUninitialized) {
      await query.refetch();
    }
    setIsRefreshing(false);
  }

  return (
    query && (
      <RefreshControl
        refreshing={isRefreshing}
        colors={[colors.primary]}
        tintColor={colors.primary}
        onRefresh={refreshQuery}
      />
    )
  );
}
