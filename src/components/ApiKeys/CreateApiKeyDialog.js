import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormDialog, FormField, StoreChecklist } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useCreateApiKeyMutation } from '@/store/apiKeys/apiKeysApi';
import { nameSchema, storeIdsSchema } from '@/utils/formSchemas';
import SecretDialog from './SecretDialog';

const schema = z.object({ name: nameSchema, storeIds: storeIdsSchema });

/** Creates a key, then shows its secret. */
export default function CreateApiKeyDialog({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { name: '', storeIds: [] });
  const [createApiKey, { data: createdKey }] = useCreateApiKeyMutation();
  const creation = useAction(
    (values, idempotencyKey) =>
      createApiKey({ ...values, idempotencyKey }).unwrap(),
    { form },
  );

  if (createdKey) {
    return <SecretDialog apiKey={createdKey} onClose={onClose} />;
  }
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
