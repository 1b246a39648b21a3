import { useTranslation } from 'react-i18next';
import { useRedeemInvitationMutation } from '@/store/session/sessionApi';
import BackToSignInLink from '../SignIn/BackToSignInLink';
import CodeForm from '../SignIn/CodeForm';
import SignedOutPage from '../SignIn/SignedOutPage';

/** The route's params are the `hostname` and `email` that were typed on Sign-in. */
export default function RedeemInvitation({ route }) {
  const { t } = useTranslation();
  const [redeemInvitation] = useRedeemInvitationMutation();

  return (
    <SignedOutPage
      title={t('redeemInvitation.title')}
      subtitle={t('redeemInvitation.subtitle')}
    >
      <CodeForm
        account={route.params}
        submitLabel={t('redeemInvitation.submit')}
        redeemCode={redeemInvitation}
      />
      <BackToSignInLink />
    </SignedOutPage>
  );
}
