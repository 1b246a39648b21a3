import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  HeaderButton,
  ListSkeleton,
  Note,
  QueryView,
} from '@/common';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useListApiKeysQuery } from '@/store/apiKeys/apiKeysApi';
import ManagePage from '../Manage/ManagePage';
import ApiKeyDialog from './ApiKeyDialog';
import ApiKeyTable from './ApiKeyTable';
import CreateApiKeyDialog from './CreateApiKeyDialog';

export default function ApiKeys() {
  const { t } = useTranslation();
  const query = useListApiKeysQuery();
  const createDialog = useDisclosure();
  const [selectedKey, setSelectedKey] = useState(null);
  const hasKeys = query.data?.items.length > 0;
  const createButtonProps = {
    requiresNetwork: true,
    icon: 'plus',
    label: t('apiKeys.add'),
    onPress: createDialog.open,
  };

  return (
    <ManagePage
      query={query}
      subtitle={t('apiKeys.subtitle')}
      actions={hasKeys && <HeaderButton {...createButtonProps} />}
    >
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {({ items: apiKeys }) =>
          hasKeys ? (
            <>
              <ApiKeyTable apiKeys={apiKeys} onSelect={setSelectedKey} />
              <Note>{t('apiKeys.scopeNote')}</Note>
            </>
          ) : (
            <EmptyState
              icon="key-outline"
              tone="primary"
              title={t('apiKeys.emptyTitle')}
              message={t('apiKeys.emptyMessage')}
            >
              <Button {...createButtonProps} />
            </EmptyState>
          )
        }
      </QueryView>
      {createDialog.isOpen && (
        <CreateApiKeyDialog onClose={createDialog.close} />
      )}
      {selectedKey && (
        <ApiKeyDialog
          apiKey={selectedKey}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </ManagePage>
  );
}
