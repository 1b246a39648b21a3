import { useTranslation } from 'react-i18next';
import {
  CardSection,
  Column,
  ConfirmButton,
  Divider,
  IconButton,
  IconTile,
  Row,
  Text,
} from '@/common';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import { useDeleteStoreGroupMutation } from '@/store/storeGroups/storeGroupsApi';

export default function StoreGroupRow({
  group: { id, name, storeIds },
  hasDivider,
  onEdit,
}) {
  const { t } = useTranslation();
  const { stores } = useStoreDirectory();
  const [deleteStoreGroup] = useDeleteStoreGroupMutation();
  const storeNames = stores
    .filter(store => storeIds.includes(store.id))
    .map(store => store.name);

  async function removeGroup() {
    await deleteStoreGroup({ id }).unwrap();
  }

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
            <ConfirmButton
              isIconOnly
              variant="plain"
              icon="trash-can-outline"
              label={t('storeGroups.deleteNamed', { name })}
              confirmation={{
                title: t('storeGroups.deleteTitle', { name }),
                message: t('storeGroups.deleteMessage'),
                confirmLabel: t('storeGroups.delete'),
              }}
              onConfirm={removeGroup}
            />
          </Row>
        </Row>
      </CardSection>
    </Column>
  );
}
