import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Column, Dialog, Note, OfflineNote } from '@/common';
import { useDisclosure } from '@/hooks/useDisclosure';
import { selectMember } from '@/store/session/sessionSlice';
import InvitationActions from './InvitationActions';
import MemberDialog from './MemberDialog';
import RemoveMemberDialog from './RemoveMemberDialog';

/** The menu of one of `members`, which the chosen action's dialog replaces. */
export default function MemberActions({ member, members, onClose }) {
  const { t } = useTranslation();
  const editDialog = useDisclosure();
  const removeDialog = useDisclosure();
  // Admins delete their own account on the Account screen, which asks for the password.
  const isSelf = useSelector(selectMember).id === member.id;
  const hasOtherAdmin = members.some(
    ({ id, role, status }) =>
      id !== member.id && role === 'admin' && status === 'active',
  );

  if (editDialog.isOpen) {
    return <MemberDialog member={member} onClose={onClose} />;
  }
  if (removeDialog.isOpen) {
    return <RemoveMemberDialog member={member} onClose={onClose} />;
  }
  return (
    <Dialog title={member.email} width={440} onClose={onClose}>
      <OfflineNote />
      <Column gap="md">
        {member.status === 'invited' && (
          <InvitationActions member={member} onResent={onClose} />
        )}
        {hasOtherAdmin ? (
          <Button
            requiresNetwork
            variant="secondary"
            icon="pencil-outline"
            label={t('members.edit')}
            onPress={editDialog.open}
          />
        ) : (
          <Note isBoxed>{t('members.onlyAdmin')}</Note>
        )}
        {!isSelf && (
          <Button
            requiresNetwork
            variant="destructiveOutline"
            icon="account-remove-outline"
            label={t(`members.removal.${member.status}.action`)}
            onPress={removeDialog.open}
          />
        )}
      </Column>
    </Dialog>
  );
}
