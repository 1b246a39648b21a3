import { useTranslation } from 'react-i18next';
import { FormField } from '@/common';

/** The `currentPassword` field of a form. It takes `FormField`'s props. */
export default function CurrentPasswordField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="currentPassword"
      type="password"
      icon="lock-outline"
      label={t('account.currentPassword')}
      {...props}
    />
  );
}
