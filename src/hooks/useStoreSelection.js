import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreDirectory } from './useStoreDirectory';

/**
 * Resolves the id of a store or a store group. Null, or an id that no longer exists, selects
 * all stores. `storeIds` is the API's filter parameter, which also takes a group's id.
 */
export function useStoreSelection(selectionId) {
  const { t } = useTranslation();
  const { stores, groups } = useStoreDirectory();

  return useMemo(() => {
    const selected = [...groups, ...stores].find(
      ({ id }) => id === selectionId,
    );
    if (!selected) {
      return {
        id: null,
        label: t('storePicker.allStores'),
        stores,
        storeIds: undefined,
      };
    }
    const memberIds = new Set(selected.storeIds ?? [selected.id]);
    return {
      id: selected.id,
      label: selected.name,
      stores: stores.filter(store => memberIds.has(store.id)),
      storeIds: [selected.id],
    };
  }, [groups, selectionId, stores, t]);
}
