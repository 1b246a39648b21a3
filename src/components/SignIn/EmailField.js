import { useTranslation } from 'react-i18next';
import { FormField } from '@/common';

/** The `email` field of a form. It takes `FormField`'s props. */
export default function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      type="email"
      icon="email-outline"
      label={t('signIn.email')}
      {...props}
    />
  );
}
