import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { FormField } from '@/common';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useDeleteOrganisationMutation } from '@/store/session/sessionApi';
import { selectOrganisation } from '@/store/session/sessionSlice';
import { passwordSchema, requiredTextSchema } from '@/utils/formSchemas';
import DeletionDialog from './DeletionDialog';

const schema = z.object({
  hostname: requiredTextSchema,
  currentPassword: passwordSchema,
});

export default function DeleteOrganisationDialog({ onClose }) {
  const { t } = useTranslation();
  const { name, hostname } = useSelector(selectOrganisation);
  const form = useSchemaForm(schema, { hostname: '', currentPassword: '' });
  const [deleteOrganisation] = useDeleteOrganisationMutation();

  return (
    <DeletionDialog
      form={form}
      title={t('account.deleteOrganisation')}
      warning={t('account.deleteOrganisationWarning', { name })}
      sendDeletion={deleteOrganisation}
      endReason="organisationDeleted"
      onClose={onClose}
    >
      <FormField
        form={form}
        name="hostname"
        nextFieldName="currentPassword"
        type="identifier"
        icon="domain"
        label={t('account.confirmHostname', { hostname })}
      />
    </DeletionDialog>
  );
}
