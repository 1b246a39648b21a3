import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormDialog, Note } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useChangePasswordMutation } from '@/store/session/sessionApi';
import { newPasswordSchema, passwordSchema } from '@/utils/formSchemas';
import { showSuccessToast } from '@/utils/toast';
import NewPasswordField from '../SignIn/NewPasswordField';
import CurrentPasswordField from './CurrentPasswordField';

const schema = z.object({
  currentPassword: passwordSchema,
  password: newPasswordSchema,
});

export default function ChangePasswordDialog({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { currentPassword: '', password: '' });
  const [changePassword] = useChangePasswordMutation();

  const save = useAction(
    async values => {
      await changePassword(values).unwrap();
      showSuccessToast(t('account.passwordChanged'));
      onClose();
    },
    { form },
  );

  return (
    <FormDialog
      form={form}
      action={save}
      width={440}
      title={t('account.changePassword')}
      submitLabel={t('actions.save')}
      onClose={onClose}
    >
      <CurrentPasswordField form={form} nextFieldName="password" />
      <NewPasswordField form={form} onSubmitEditing={save.run} />
      <Note isBoxed>{t('account.changePasswordHint')}</Note>
    </FormDialog>
  );
}
