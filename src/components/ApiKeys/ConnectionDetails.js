import { useTranslation } from 'react-i18next';
import { Button, CardHeader, Column } from '@/common';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import { useServices } from '@/services/ServicesContext';
import CopyableValue from './CopyableValue';
import { useCopyAction } from './useCopyAction';

const MAX_LISTED_STORE_COUNT = 10;

/** What a sender needs besides its key: the address, and the id of each of the key's stores. */
export default function ConnectionDetails({ storeIds }) {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const stores = useStoreDirectory().stores.filter(({ id }) =>
    storeIds.includes(id),
  );
  const copyAll = useCopyAction(
    stores.map(({ id, name }) => `${id} ${name}`).join('\n'),
  );

  return (
    <Column gap="sm">
      <CardHeader
        title={t('apiKeys.connectionTitle')}
        subtitle={t('apiKeys.connectionMessage')}
      />
      <CopyableValue
        label={t('apiKeys.address')}
        value={apiClient.baseURL.replace(/\/?$/, '/ingest')}
      />
      {stores.slice(0, MAX_LISTED_STORE_COUNT).map(({ id, name }) => (
        <CopyableValue
          key={id}
          label={t('apiKeys.storeId', { name })}
          value={id}
        />
      ))}
      {stores.length > 1 && (
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('apiKeys.copyStoreIds', { storeCount: stores.length })}
          onPress={copyAll.run}
        />
      )}
    </Column>
  );
}
