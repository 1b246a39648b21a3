import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  ConfirmDialog,
  FormDialog,
  FormField,
  StoreChecklist,
} from '@/common';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useCreateApiKeyMutation } from '@/store/apiKeys/apiKeysApi';
import { nameSchema, storeIdsSchema } from '@/utils/formSchemas';
import SecretDetails from './SecretDetails';

const schema = z.object({ name: nameSchema, storeIds: storeIdsSchema });

/** Creates a key, then shows its secret and asks before closing without a copy. */
export default function CreateApiKeyDialog({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { name: '', storeIds: [] });
  const [isCopied, setIsCopied] = useState(false);
  const closeConfirmation = useDisclosure();
  const [createApiKey, { data: createdKey }] = useCreateApiKeyMutation();
  const creation = useAction(
    async (values, idempotencyKey) => {
      await createApiKey({ ...values, idempotencyKey }).unwrap();
      form.reset(values);
    },
    { form },
  );

  if (!createdKey) {
    return (
      <FormDialog
        form={form}
        action={creation}
        title={t('apiKeys.add')}
        submitLabel={t('apiKeys.create')}
        onClose={onClose}
      >
        <FormField
          form={form}
          name="name"
          label={t('apiKeys.name')}
          hint={t('apiKeys.nameHint')}
          returnKeyType="done"
        />
        <FormField
          form={form}
          name="storeIds"
          as={StoreChecklist}
          label={t('apiKeys.stores')}
        />
      </FormDialog>
    );
  }
  const requestClose = isCopied ? onClose : closeConfirmation.open;
  // The same dialog stays mounted, since iOS cannot present a modal while it dismisses another.
  return (
    <FormDialog
      form={form}
      title={t('apiKeys.createdTitle')}
      footer={<Button label={t('actions.done')} onPress={requestClose} />}
      onClose={requestClose}
    >
      <SecretDetails apiKey={createdKey} onCopy={() => setIsCopied(true)} />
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
    </FormDialog>
  );
}
