import { useTranslation } from 'react-i18next';
import {
  CardSection,
  Column,
  ConfirmDialog,
  Divider,
  IconButton,
  IconTile,
  Row,
  Text,
} from '@/common';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import { useDeleteStoreGroupMutation } from '@/store/storeGroups/storeGroupsApi';

export default function StoreGroupRow({
  group: { id, name, storeIds },
  hasDivider,
  onEdit,
}) {
  const { t } = useTranslation();
  const { stores } = useStoreDirectory();
  const deleteDialog = useDisclosure();
  const [deleteStoreGroup] = useDeleteStoreGroupMutation();
  const storeNames = stores
    .filter(store => storeIds.includes(store.id))
    .map(store => store.name);

  const deletion = useAction(async () => {
    await deleteStoreGroup({ id }).unwrap();
    deleteDialog.close();
  });

  return (
    <Column role="listitem">
      {hasDivider && <Divider />}
      <CardSection>
        <Row gap="md">
          <IconTile icon="layers-outline" tone="primary" />
          <Column fill>
            <Text weight="semiBold">{name}</Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {[
                t('storePicker.storeCount', { count: storeIds.length }),
                storeNames.join(', '),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Column>
          <Row gap={0}>
            <IconButton
              requiresNetwork
              variant="plain"
              icon="pencil-outline"
              label={t('storeGroups.editNamed', { name })}
              onPress={onEdit}
            />
            <IconButton
              requiresNetwork
              variant="plain"
              icon="trash-can-outline"
              label={t('storeGroups.deleteNamed', { name })}
              onPress={deleteDialog.open}
            />
          </Row>
        </Row>
      </CardSection>
      {deleteDialog.isOpen && (
        <ConfirmDialog
          title={t('storeGroups.deleteTitle', { name })}
          message={t('storeGroups.deleteMessage')}
          confirmLabel={t('storeGroups.delete')}
          isLoading={deletion.isRunning}
          onConfirm={deletion.run}
          onClose={deleteDialog.close}
        />
      )}
    </Column>
  );
}
