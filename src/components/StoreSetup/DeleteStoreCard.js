import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, CardHeader, Column, ConfirmButton, Row } from '@/common';
import { useDeleteStoreMutation } from '@/store/stores/storesApi';
import { showSuccessToast } from '@/utils/toast';
import styles from './styles';

export default function DeleteStoreCard({ store, onBeforeLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteStore] = useDeleteStoreMutation();

  async function removeStore() {
    await deleteStore({ id: store.id }).unwrap();
    showSuccessToast(t('storeSetup.deleted'));
    onBeforeLeave();
    navigation.popToTop();
  }

  return (
    <Card>
      <Row wrap gap="md">
        <Column style={styles.halfField}>
          <CardHeader
            title={t('storeSetup.delete')}
            subtitle={t('storeSetup.deleteSummary')}
          />
        </Column>
        <ConfirmButton
          icon="trash-can-outline"
          label={t('storeSetup.delete')}
          confirmation={{
            title: t('storeSetup.deleteTitle', { name: store.name }),
            message: t('storeSetup.deleteMessage'),
            confirmLabel: t('storeSetup.delete'),
          }}
          onConfirm={removeStore}
        />
      </Row>
    </Card>
  );
}
