import { useTranslation } from 'react-i18next';
import { Row, TextLink } from '@/common';
import { useResetPasswordMutation } from '@/store/session/sessionApi';
import BackToSignInLink from '../SignIn/BackToSignInLink';
import CodeForm from '../SignIn/CodeForm';
import SignedOutPage from '../SignIn/SignedOutPage';

export default function ResetPassword({ account, onRequestAgain }) {
  const { t } = useTranslation();
  const [resetPassword] = useResetPasswordMutation();

  return (
    <SignedOutPage
      title={t('forgotPassword.resetTitle')}
      subtitle={t('forgotPassword.resetSubtitle', { email: account.email })}
    >
      <CodeForm
        account={account}
        submitLabel={t('forgotPassword.submit')}
        redeemCode={resetPassword}
      />
      <Row wrap justify="space-between">
        <BackToSignInLink />
        <TextLink
          label={t('forgotPassword.requestAgain')}
          onPress={onRequestAgain}
        />
      </Row>
    </SignedOutPage>
  );
}
