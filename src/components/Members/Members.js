import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton, ListSkeleton, QueryView, SearchField } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useListMembersQuery } from '@/store/members/membersApi';
import ManagePage from '../Manage/ManagePage';
import MemberActions from './MemberActions';
import { describeMemberCounts, isInvitationUnsent } from './memberDescriptions';
import MemberDialog from './MemberDialog';
import MemberTable from './MemberTable';
import styles from './styles';

const NEW_MEMBER = {
  email: '',
  role: 'analyst',
  storeIds: [],
  canViewVideo: false,
};
const DELIVERY_POLL_INTERVAL_MS = 3000;
const DEFAULT_POLL_INTERVAL_MS = 30000;

/** Polls while the screen is focused, since invitations are delivered and redeemed elsewhere. */
function usePolledMembers() {
  const query = useListMembersQuery();
  useListMembersQuery(undefined, {
    skip: !useIsFocused() || query.isError,
    pollingInterval: query.data?.items.some(isInvitationUnsent)
      ? DELIVERY_POLL_INTERVAL_MS
      : DEFAULT_POLL_INTERVAL_MS,
  });
  return query;
}

export default function Members() {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const query = usePolledMembers();
  const inviteDialog = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const members = query.data?.items;
  const selectedMember = members?.find(member => member.id === selectedId);

  const searchField = (
    <SearchField
      label={t('members.search')}
      value={searchText}
      style={isWide && styles.wideSearch}
      onChange={setSearchText}
    />
  );

  return (
    <ManagePage
      query={query}
      isScrollable={false}
      subtitle={
        members ? describeMemberCounts(t, members) : t('manage.members')
      }
      toolbarAccessory={isWide && searchField}
      actions={
        <HeaderButton
          requiresNetwork
          icon="account-plus-outline"
          label={t('members.invite')}
          onPress={inviteDialog.open}
        />
      }
    >
      {!isWide && searchField}
      <QueryView fill query={query} skeleton={<ListSkeleton />}>
        {({ items }) => (
          <MemberTable
            members={items}
            searchText={searchText}
            query={query}
            onSelect={setSelectedId}
          />
        )}
      </QueryView>
      {inviteDialog.isOpen && (
        <MemberDialog member={NEW_MEMBER} onClose={inviteDialog.close} />
      )}
      {selectedMember && (
        <MemberActions
          member={selectedMember}
          members={members}
          onClose={() => setSelectedId(null)}
        />
      )}
    </ManagePage>
  );
}
