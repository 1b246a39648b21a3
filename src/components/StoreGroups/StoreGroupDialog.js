import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormDialog, FormField, StoreChecklist } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useEntityForm } from '@/hooks/useSchemaForm';
import {
  useCreateStoreGroupMutation,
  useUpdateStoreGroupMutation,
} from '@/store/storeGroups/storeGroupsApi';
import { nameSchema, storeIdsSchema } from '@/utils/formSchemas';

const schema = z.object({ name: nameSchema, storeIds: storeIdsSchema });

/** Edits `group`, or creates it when it has no id. */
export default function StoreGroupDialog({
  group: { id, name, storeIds },
  onClose,
}) {
  const { t } = useTranslation();
  const form = useEntityForm(schema, { name, storeIds });
  const [createStoreGroup] = useCreateStoreGroupMutation();
  const [updateStoreGroup] = useUpdateStoreGroupMutation();

  const save = useAction(
    async (values, idempotencyKey) => {
      await (
        id
          ? updateStoreGroup({ ...values, id })
          : createStoreGroup({ ...values, idempotencyKey })
      ).unwrap();
      onClose();
    },
    { form },
  );

  return (
    <FormDialog
      form={form}
      action={save}
      title={t(id ? 'storeGroups.edit' : 'storeGroups.add')}
      submitLabel={t('actions.save')}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="name"
        label={t('storeGroups.name')}
        returnKeyType="done"
      />
      <FormField
        form={form}
        name="storeIds"
        as={StoreChecklist}
        label={t('storePicker.title')}
      />
    </FormDialog>
  );
}
