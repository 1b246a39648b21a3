import { useTranslation } from 'react-i18next';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import { useStoreSelection } from '@/hooks/useStoreSelection';
import PickerChip from '../Chip/PickerChip';

/** Picks all stores (null), a store group or one store. `value` is the id that `useStoreSelection` takes. */
export default function StorePickerChip({ value, ...props }) {
  const { t } = useTranslation();
  const { stores, groups } = useStoreDirectory();
  const selection = useStoreSelection(value);
  const describeCount = count => t('storePicker.storeCount', { count });

  const options = [
    {
      value: null,
      label: t('storePicker.allStores'),
      icon: 'domain',
      detail: describeCount(stores.length),
    },
    ...groups.map(group => ({
      value: group.id,
      label: group.name,
      icon: 'layers-outline',
      detail: describeCount(group.storeIds.length),
    })),
    ...stores.map(store => ({
      value: store.id,
      label: store.name,
      icon: 'storefront-outline',
    })),
  ];
  return (
    <PickerChip
      title={t('storePicker.title')}
      icon="storefront-outline"
      {...props}
      options={options}
      value={selection.id}
    />
  );
}
