import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Dialog, Note } from '@/common';
import { useDisclosure } from '@/hooks/useDisclosure';
import ConnectionDetails from './ConnectionDetails';
import CopyableValue from './CopyableValue';

/** Shows a new key's secret, for the only time, and asks before closing without a copy. */
export default function SecretDialog({ apiKey, onClose }) {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  const closeConfirmation = useDisclosure();
  const requestClose = isCopied ? onClose : closeConfirmation.open;

  return (
    <Dialog
      title={t('apiKeys.createdTitle')}
      footer={<Button label={t('actions.done')} onPress={requestClose} />}
      onClose={requestClose}
    >
      <Note isBoxed tone="warning">
        {t('apiKeys.shownOnce')}
      </Note>
      <CopyableValue
        label={t('apiKeys.key')}
        value={apiKey.key}
        onCopy={() => setIsCopied(true)}
      />
      <ConnectionDetails storeIds={apiKey.storeIds} />
      {closeConfirmation.isOpen && (
        <ConfirmDialog
          icon="key-outline"
          tone="warning"
          requiresNetwork={false}
          title={t('apiKeys.closeTitle')}
          message={t('apiKeys.closeMessage')}
          confirmLabel={t('apiKeys.closeAnyway')}
          onConfirm={onClose}
          onClose={closeConfirmation.close}
        />
      )}
    </Dialog>
  );
}
