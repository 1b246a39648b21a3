import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, CardHeader, Column, ConfirmDialog, Row } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useDeleteStoreMutation } from '@/store/stores/storesApi';
import { showSuccessToast } from '@/utils/toast';
import styles from './styles';

export default function DeleteStoreCard({ store, onBeforeLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDisclosure();
  const [deleteStore] = useDeleteStoreMutation();

  const deletion = useAction(async () => {
    await deleteStore({ id: store.id }).unwrap();
    dialog.close();
    showSuccessToast(t('storeSetup.deleted'));
    onBeforeLeave();
    navigation.popToTop();
  });

  return (
    <Card>
      <Row wrap gap="md">
        <Column style={styles.halfField}>
          <CardHeader
            title={t('storeSetup.delete')}
            subtitle={t('storeSetup.deleteSummary')}
          />
        </Column>
        <Button
          requiresNetwork
          variant="destructiveOutline"
          icon="trash-can-outline"
          label={t('storeSetup.delete')}
          onPress={dialog.open}
        />
      </Row>
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('storeSetup.deleteTitle', { name: store.name })}
          message={t('storeSetup.deleteMessage')}
          confirmLabel={t('storeSetup.delete')}
          isLoading={deletion.isRunning}
          onConfirm={deletion.run}
          onClose={dialog.close}
        />
      )}
    </Card>
  );
}
