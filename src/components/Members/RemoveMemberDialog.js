import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useRemoveMemberMutation } from '@/store/members/membersApi';

/** Removes an active member, or revokes an invited member's invitation. */
export default function RemoveMemberDialog({
  member: { id, email, status },
  onClose,
}) {
  const { t } = useTranslation();
  const [removeMember] = useRemoveMemberMutation();

  const removal = useAction(async () => {
    await removeMember({ id }).unwrap();
    onClose();
  });

  return (
    <ConfirmDialog
      icon="account-remove-outline"
      title={t(`members.removal.${status}.title`)}
      message={t(`members.removal.${status}.message`, { email })}
      confirmLabel={t(`members.removal.${status}.action`)}
      isLoading={removal.isRunning}
      onConfirm={removal.run}
      onClose={onClose}
    />
  );
}
