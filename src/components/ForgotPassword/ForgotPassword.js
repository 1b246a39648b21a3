import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Row, TextLink } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useRequestPasswordResetMutation } from '@/store/session/sessionApi';
import { emailSchema, requiredTextSchema } from '@/utils/formSchemas';
import BackToSignInLink from '../SignIn/BackToSignInLink';
import EmailField from '../SignIn/EmailField';
import HostnameField from '../SignIn/HostnameField';
import SignedOutPage from '../SignIn/SignedOutPage';
import ResetPassword from './ResetPassword';

const schema = z.object({ hostname: requiredTextSchema, email: emailSchema });

/** The route's params are the `hostname` and `email` that were typed on Sign-in. */
export default function ForgotPassword({ route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, route.params);
  const [accountToReset, setAccountToReset] = useState(null);
  const [requestPasswordReset] = useRequestPasswordResetMutation();

  const sendCode = useAction(
    async account => {
      await requestPasswordReset(account).unwrap();
      setAccountToReset(account);
    },
    { form },
  );

  if (accountToReset) {
    return (
      <ResetPassword
        account={accountToReset}
        onRequestAgain={() => setAccountToReset(null)}
      />
    );
  }
  return (
    <SignedOutPage
      title={t('forgotPassword.title')}
      subtitle={t('forgotPassword.requestSubtitle')}
    >
      <HostnameField form={form} nextFieldName="email" />
      <EmailField
        form={form}
        returnKeyType="send"
        onSubmitEditing={sendCode.run}
      />
      <Button
        requiresNetwork
        label={t('forgotPassword.sendCode')}
        isLoading={sendCode.isRunning}
        onPress={sendCode.run}
      />
      <Row wrap justify="space-between">
        <BackToSignInLink />
        <TextLink
          label={t('forgotPassword.hasCode')}
          onPress={form.handleSubmit(account => setAccountToReset(account))}
        />
      </Row>
    </SignedOutPage>
  );
}
