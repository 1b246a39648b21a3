import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Dialog, OfflineNote, Text } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/ServicesContext';
import { useRevokeApiKeyMutation } from '@/store/apiKeys/apiKeysApi';
import ConnectionDetails from './ConnectionDetails';

export default function ApiKeyDialog({ apiKey, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getTimeZone } = useServices();
  const confirmation = useDisclosure();
  const [revokeApiKey] = useRevokeApiKeyMutation();
  const revocation = useAction(async () => {
    await revokeApiKey({ id: apiKey.id }).unwrap();
    onClose();
  });

  const footer = (
    <>
      <Button
        requiresNetwork
        variant="destructiveOutline"
        label={t('apiKeys.revoke')}
        onPress={confirmation.open}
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
      {confirmation.isOpen && (
        <ConfirmDialog
          icon="key-remove"
          title={t('apiKeys.revokeTitle', { name: apiKey.name })}
          message={t('apiKeys.revokeMessage')}
          confirmLabel={t('apiKeys.confirmRevoke')}
          isLoading={revocation.isRunning}
          onConfirm={revocation.run}
          onClose={confirmation.close}
        />
      )}
    </Dialog>
  );
}
