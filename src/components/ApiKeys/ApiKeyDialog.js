import { useTranslation } from 'react-i18next';
import { Button, ConfirmButton, Dialog, OfflineNote, Text } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/ServicesContext';
import { useRevokeApiKeyMutation } from '@/store/apiKeys/apiKeysApi';
import ConnectionDetails from './ConnectionDetails';

export default function ApiKeyDialog({ apiKey, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getTimeZone } = useServices();
  const [revokeApiKey] = useRevokeApiKeyMutation();

  async function revokeKey() {
    await revokeApiKey({ id: apiKey.id }).unwrap();
    onClose();
  }

  const footer = (
    <>
      <ConfirmButton
        label={t('apiKeys.revoke')}
        confirmation={{
          icon: 'key-remove',
          title: t('apiKeys.revokeTitle', { name: apiKey.name }),
          message: t('apiKeys.revokeMessage'),
          confirmLabel: t('apiKeys.confirmRevoke'),
        }}
        onConfirm={revokeKey}
      />
      <Button label={t('actions.done')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={apiKey.name} footer={footer} onClose={onClose}>
      <OfflineNote />
      <Text color="textMuted">
        {t('apiKeys.summary', {
          suffix: apiKey.keySuffix,
          time: format.dateTime(apiKey.createdAt, getTimeZone(), 'medium'),
        })}
      </Text>
      <ConnectionDetails storeIds={apiKey.storeIds} />
    </Dialog>
  );
}
