import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ConfirmButton, IconButton, Row, TextLink } from '@/common';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { ROUTES } from '@/navigation/routes';
import {
  useDeleteClipMutation,
  useUpdateClipMutation,
} from '@/store/media/clipsApi';
import { selectIsAdmin } from '@/store/session/sessionSlice';
import { describeClip } from '@/utils/clips';
import { showSuccessToast } from '@/utils/toast';
import ClipDialog from './ClipDialog';
import styles from './styles';

function EditClipButton({ store, browser }) {
  const { t } = useTranslation();
  const [updateClip] = useUpdateClipMutation();
  const dialog = useDisclosure();

  async function saveDetails(details) {
    browser.selectClip(
      await updateClip({ ...details, id: browser.clip.id }).unwrap(),
    );
    dialog.close();
  }

  return (
    <>
      <IconButton
        requiresNetwork
        variant="plain"
        icon="pencil-outline"
        label={t('video.edit')}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ClipDialog
          title={t('video.edit')}
          submitLabel={t('actions.saveChanges')}
          store={store}
          cameras={browser.cameras}
          initialDetails={browser.clip}
          onSubmit={saveDetails}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

function DeleteClipButton({ store, browser: { clip, setIsPaused } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [deleteClip] = useDeleteClipMutation();

  async function removeClip() {
    setIsPaused(true);
    await deleteClip({ id: clip.id }).unwrap();
    showSuccessToast(t('video.deleted'));
  }

  return (
    <ConfirmButton
      isIconOnly
      variant="plain"
      icon="trash-can-outline"
      label={t('video.delete')}
      confirmation={{
        title: t('video.deleteTitle'),
        message: t('video.deleteMessage', {
          clip: describeClip(clip, store.timeZone, format),
        }),
        confirmLabel: t('video.delete'),
      }}
      onConfirm={removeClip}
    />
  );
}

export default function ClipActions({ store, browser, hasReceipts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const { clip, date } = browser;
  return (
    <Row gap={0}>
      {hasReceipts && (
        <TextLink
          icon="receipt-text-outline"
          label={t('video.seeReceipts')}
          style={styles.receiptsLink}
          onPress={() =>
            navigation.navigate(ROUTES.transactions, {
              storeId: store.id,
              clip,
              date,
            })
          }
        />
      )}
      {isAdmin && <EditClipButton store={store} browser={browser} />}
      {isAdmin && <DeleteClipButton store={store} browser={browser} />}
    </Row>
  );
}
