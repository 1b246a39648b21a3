import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  HeaderButton,
  ListSkeleton,
  QueryView,
} from '@/common';
import { useListStoreGroupsQuery } from '@/store/storeGroups/storeGroupsApi';
import ManagePage from '../Manage/ManagePage';
import StoreGroupDialog from './StoreGroupDialog';
import StoreGroupRow from './StoreGroupRow';

const NEW_GROUP = { name: '', storeIds: [] };

export default function StoreGroups() {
  const { t } = useTranslation();
  const query = useListStoreGroupsQuery();
  const [editedGroup, setEditedGroup] = useState(null);
  const addButtonProps = {
    requiresNetwork: true,
    icon: 'plus',
    label: t('storeGroups.add'),
    onPress: () => setEditedGroup(NEW_GROUP),
  };

  return (
    <ManagePage
      query={query}
      subtitle={t('storeGroups.subtitle')}
      actions={
        query.data?.items.length > 0 && <HeaderButton {...addButtonProps} />
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {({ items: groups }) =>
          groups.length === 0 ? (
            <EmptyState
              icon="layers-outline"
              tone="primary"
              title={t('storeGroups.emptyTitle')}
              message={t('storeGroups.emptyMessage')}
            >
              <Button {...addButtonProps} />
            </EmptyState>
          ) : (
            <Card isFlush role="list">
              {groups.map((group, index) => (
                <StoreGroupRow
                  key={group.id}
                  group={group}
                  hasDivider={index > 0}
                  onEdit={() => setEditedGroup(group)}
                />
              ))}
            </Card>
          )
        }
      </QueryView>
      {editedGroup && (
        <StoreGroupDialog
          group={
            query.data?.items.find(({ id }) => id === editedGroup.id) ??
            editedGroup
          }
          onClose={() => setEditedGroup(null)}
        />
      )}
    </ManagePage>
  );
}
