import { useTranslation } from 'react-i18next';
import { FormField } from '@/common';

/** The `password` field that ends a form in which a password is chosen. It takes `FormField`'s props. */
export default function NewPasswordField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="password"
      type="newPassword"
      icon="lock-outline"
      label={t('signIn.newPassword')}
      hint={t('signIn.passwordHint')}
      returnKeyType="go"
      {...props}
    />
  );
}
