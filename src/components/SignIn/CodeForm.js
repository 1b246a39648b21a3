import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { Button, FormField } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { sessionStarted } from '@/store/session/sessionSlice';
import {
  emailSchema,
  newPasswordSchema,
  requiredTextSchema,
} from '@/utils/formSchemas';
import EmailField from './EmailField';
import HostnameField from './HostnameField';
import NewPasswordField from './NewPasswordField';

const schema = z.object({
  hostname: requiredTextSchema,
  email: emailSchema,
  code: requiredTextSchema.regex(
    /^([a-z0-9][\s-]*){12}$/i,
    'errors.incompleteCode',
  ),
  password: newPasswordSchema,
});

/**
 * Sets a password with a mailed code and signs in. `account` holds the initial `hostname` and
 * `email`, and `redeemCode` is the trigger of the mutation that takes the code.
 */
export default function CodeForm({ account, submitLabel, redeemCode }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useSchemaForm(schema, { ...account, code: '', password: '' });

  const submit = useAction(
    async values => dispatch(sessionStarted(await redeemCode(values).unwrap())),
    { form },
  );

  return (
    <>
      <HostnameField form={form} nextFieldName="email" />
      <EmailField form={form} nextFieldName="code" />
      <FormField
        form={form}
        name="code"
        nextFieldName="password"
        type="identifier"
        icon="ticket-confirmation-outline"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        placeholder="XXXX-XXXX-XXXX"
        label={t('signIn.code')}
      />
      <NewPasswordField form={form} onSubmitEditing={submit.run} />
      <Button
        requiresNetwork
        label={submitLabel}
        isLoading={submit.isRunning}
        onPress={submit.run}
      />
    </>
  );
}
