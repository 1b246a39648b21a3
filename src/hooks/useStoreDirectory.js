import { useMemo } from 'react';
import { useListStoreGroupsQuery } from '@/store/storeGroups/storeGroupsApi';
import { useGetStoreDirectoryQuery } from '@/store/stores/storesApi';

const NO_ITEMS = [];

/** Returns the member's stores, and the groups that hold any of them. Both are empty while they load. */
export function useStoreDirectory() {
  const storesQuery = useGetStoreDirectoryQuery();
  const allGroups = useListStoreGroupsQuery().data?.items ?? NO_ITEMS;
  const groups = useMemo(
    () => allGroups.filter(group => group.storeIds.length > 0),
    [allGroups],
  );
  return { stores: storesQuery.data?.items ?? NO_ITEMS, groups, storesQuery };
}
