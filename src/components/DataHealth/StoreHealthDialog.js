import { useTranslation } from 'react-i18next';
import { Button, Dialog, Note, OfflineNote, Row, TextLink } from '@/common';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ROUTES } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import DeleteRecordsDialog from './DeleteRecordsDialog';
import FeedDetails from './FeedDetails';
import { KINDS } from './feeds';
import HealthBadge from './HealthBadge';

export default function StoreHealthDialog({ store, onClose }) {
  const { t } = useTranslation();
  const { openManageSection, openStoreScreen } = useAppNavigation();
  const deleteForm = useDisclosure();

  function closeAndNavigate(openScreen, route) {
    onClose();
    openScreen(route, { storeId: store.id });
  }

  if (deleteForm.isOpen) {
    return (
      <DeleteRecordsDialog
        store={store}
        initialRange={{ from: store.to, to: store.to }}
        onClose={deleteForm.close}
      />
    );
  }
  const footer = (
    <>
      <Button
        requiresNetwork
        variant="destructiveOutline"
        label={t('dataHealth.deleteData')}
        onPress={deleteForm.open}
      />
      <Button
        requiresNetwork
        icon="tray-arrow-up"
        label={t('stores.importData')}
        onPress={() => closeAndNavigate(openManageSection, ROUTES.import)}
      />
    </>
  );
  return (
    <Dialog title={store.name} footer={footer} onClose={onClose}>
      <OfflineNote />
      <Row wrap justify="space-between">
        <HealthBadge store={store} />
        <TextLink
          label={t('dataHealth.viewDashboard')}
          onPress={() =>
            closeAndNavigate(openStoreScreen, ROUTES.storeDashboard)
          }
        />
      </Row>
      {store.status !== 'complete' && (
        <Note isBoxed>{t(`dataHealth.advice.${store.status}`)}</Note>
      )}
      {KINDS.map(kind => (
        <FeedDetails key={kind} store={store} kind={kind} />
      ))}
    </Dialog>
  );
}
