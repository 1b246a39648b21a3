import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useDeleteAccountMutation } from '@/store/session/sessionApi';
import { selectOrganisation } from '@/store/session/sessionSlice';
import { passwordSchema } from '@/utils/formSchemas';
import DeletionDialog from './DeletionDialog';

const schema = z.object({ currentPassword: passwordSchema });

export default function DeleteAccountDialog({ onClose }) {
  const { t } = useTranslation();
  const { name } = useSelector(selectOrganisation);
  const form = useSchemaForm(schema, { currentPassword: '' });
  const [deleteAccount] = useDeleteAccountMutation();

  return (
    <DeletionDialog
      form={form}
      title={t('account.deleteAccount')}
      warning={t('account.deleteAccountWarning', { name })}
      sendDeletion={deleteAccount}
      endReason="accountDeleted"
      onClose={onClose}
    />
  );
}
