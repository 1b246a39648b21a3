import moment from 'moment-timezone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/common';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFileUpload } from '@/hooks/useFileUpload';
import { useServices } from '@/services/ServicesContext';
import { useCreateClipMutation } from '@/store/media/clipsApi';
import { isFileTooLarge } from '@/store/media/uploadFile';
import { showErrorToast, showSuccessToast } from '@/utils/toast';
import ClipDialog from './ClipDialog';
import { findTimeInFileName } from './clipFormValues';

/** The steps of an upload: file permission, picker, details, transfer. Render `dialogs`. */
export function useClipUpload(store, browser) {
  const { t } = useTranslation();
  const { documents, permissions, uploads } = useServices();
  const [createClip] = useCreateClipMutation();
  const upload = useFileUpload('clip', store.id);
  const permissionDialog = useDisclosure();
  const [pickedFile, setPickedFile] = useState(null);

  async function pickClip() {
    if (!(await permissions.requestFileAccess())) {
      permissionDialog.open();
      return;
    }
    const file = await documents
      .pickDocument('video')
      .catch(() => showErrorToast(t('errors.unreadableFile')));
    if (file && isFileTooLarge('clip', file)) {
      // This shows the refusal without sending anything or asking for details first.
      upload.start(file);
    } else {
      setPickedFile(file);
    }
  }

  function startUpload(details) {
    setPickedFile(null);
    upload.start(pickedFile, async (fileId, idempotencyKey) => {
      browser.selectClip(
        await createClip({
          ...details,
          storeId: store.id,
          fileId,
          idempotencyKey,
        }).unwrap(),
      );
      showSuccessToast(t('video.uploaded'));
    });
  }

  function discardPickedFile() {
    uploads.releaseFile(pickedFile);
    setPickedFile(null);
  }

  function openSettings() {
    permissionDialog.close();
    permissions.openAppSettings();
  }

  const dialogs = (
    <>
      {permissionDialog.isOpen && (
        <ConfirmDialog
          icon="folder-lock-outline"
          tone="warning"
          title={t('video.permission.title')}
          message={t('video.permission.message')}
          cancelLabel={t('video.permission.notNow')}
          confirmLabel={t('video.permission.openSettings')}
          requiresNetwork={false}
          onConfirm={openSettings}
          onClose={permissionDialog.close}
        />
      )}
      {pickedFile && (
        <ClipDialog
          title={t('video.upload')}
          submitLabel={t('video.form.upload')}
          store={store}
          file={pickedFile}
          cameras={browser.cameras}
          initialDetails={{
            camera: browser.clip?.camera ?? '',
            recordedAt:
              findTimeInFileName(pickedFile.name, store.timeZone) ??
              moment().startOf('minute').toISOString(),
          }}
          onSubmit={startUpload}
          onClose={discardPickedFile}
        />
      )}
    </>
  );

  return { upload, pickClip, dialogs };
}
