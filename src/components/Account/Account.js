import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Card, Column, Divider, Page } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useSignOutMutation } from '@/store/session/sessionApi';
import {
  selectIsAdmin,
  selectOrganisation,
  sessionEnded,
} from '@/store/session/sessionSlice';
import AccountAction from './AccountAction';
import ChangePasswordDialog from './ChangePasswordDialog';
import DeleteAccountDialog from './DeleteAccountDialog';
import DeleteOrganisationDialog from './DeleteOrganisationDialog';
import ProfileCard from './ProfileCard';
import styles from './styles';

export default function Account({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isPhone, isWide, cardGap } = useBreakpoint();
  const organisation = useSelector(selectOrganisation);
  const isAdmin = useSelector(selectIsAdmin);
  const [revokeSession] = useSignOutMutation();

  // The device forgets the session even when the server cannot be reached.
  const signOut = useAction(async () => {
    await revokeSession();
    dispatch(sessionEnded());
  });

  return (
    <Page
      title={t('tabs.account')}
      subtitle={organisation.name}
      hasAccountButton={false}
      actions={
        <Button
          variant="secondary"
          icon="logout"
          label={t('account.signOut')}
          isLoading={signOut.isRunning}
          onPress={signOut.run}
        />
      }
      onBack={isPhone ? navigation.goBack : undefined}
    >
      <Column gap={cardGap} style={isWide && styles.columns}>
        <Column fill={isWide}>
          <ProfileCard />
        </Column>
        <Column fill={isWide} gap={cardGap}>
          <Card isFlush>
            <AccountAction
              icon="lock-reset"
              label={t('account.changePassword')}
              hint={t('account.changePasswordHint')}
              dialog={ChangePasswordDialog}
            />
          </Card>
          <Card isFlush>
            <AccountAction
              icon="account-remove-outline"
              tone="negative"
              label={t('account.deleteAccount')}
              hint={t('account.deleteAccountHint')}
              dialog={DeleteAccountDialog}
            />
            {isAdmin && (
              <>
                <Divider />
                <AccountAction
                  icon="domain-remove"
                  tone="negative"
                  label={t('account.deleteOrganisation')}
                  hint={t('account.deleteOrganisationHint')}
                  dialog={DeleteOrganisationDialog}
                />
              </>
            )}
          </Card>
        </Column>
      </Column>
    </Page>
  );
}
