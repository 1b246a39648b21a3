import { useTranslation } from 'react-i18next';
import { useStoreDirectory } from './useStoreDirectory';

/** Returns the name of a single store, otherwise the store count. */
export function useStoresLabel(storeIds) {
  const { t } = useTranslation();
  const { stores } = useStoreDirectory();
  const onlyStore =
    storeIds.length === 1 && stores.find(store => store.id === storeIds[0]);
  return onlyStore
    ? onlyStore.name
    : t('storePicker.storeCount', { count: storeIds.length });
}
