import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';
import { Button, Note } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { useResendInvitationMutation } from '@/store/members/membersApi';
import { showSuccessToast } from '@/utils/toast';
import { getMemberStatus, isInvitationUnsent } from './memberDescriptions';

function describeInvitation(t, member, now) {
  if (isInvitationUnsent(member)) {
    return t('members.invitationUnsent');
  }
  if (getMemberStatus(member, now) === 'expired') {
    return t('members.invitationExpired');
  }
  const dayCount = moment
    .utc(member.invitationExpiresAt)
    .diff(now, 'days', true);
  return t('members.invitationValid', {
    count: Math.max(1, Math.round(dayCount)),
  });
}

/** The state of `member`'s invitation, and the button that resends it. */
export default function InvitationActions({ member, onResent }) {
  const { t } = useTranslation();
  const now = useNow();
  const [resendInvitation] = useResendInvitationMutation();

  const resend = useAction(async () => {
    await resendInvitation({ id: member.id }).unwrap();
    showSuccessToast(t('members.invitationQueued', { email: member.email }));
    onResent();
  });

  return (
    <>
      <Note isBoxed>{describeInvitation(t, member, now)}</Note>
      <Button
        requiresNetwork
        variant="secondary"
        icon="email-sync-outline"
        label={t('members.resend')}
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
    </>
  );
}
