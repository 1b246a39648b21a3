import { useTranslation } from 'react-i18next';
import { Card, DataTable, EmptyState } from '@/common';
import { filterBySearch } from '@/utils/search';
import styles from './styles';
import { useMemberColumns } from './useMemberColumns';
import { useStoreNames } from './useStoreNames';

/** Lists the members whose address, role or stores match `searchText`. `onSelect` gets a member's id. */
export default function MemberTable({ members, searchText, query, onSelect }) {
  const { t } = useTranslation();
  const storeNamesById = useStoreNames();
  const columns = useMemberColumns(storeNamesById, onSelect);
  const rows = filterBySearch(
    members,
    searchText,
    ({ email, role, storeIds }) =>
      [
        email,
        t(`members.roles.${role}`),
        ...storeIds.map(id => storeNamesById.get(id)),
      ].join(' '),
  );

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="account-search-outline"
        title={t('feedback.noMatches')}
        message={t('members.searchHint')}
      />
    );
  }
  return (
    <Card isFlush style={styles.tableCard}>
      <DataTable
        isVirtualized
        columns={columns}
        rows={rows}
        listProps={{ query }}
      />
    </Card>
  );
}
