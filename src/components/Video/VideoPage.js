import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { HeaderButton, Page, QueryView, UploadProgress } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { selectIsAdmin } from '@/store/session/sessionSlice';
import ClipList from './ClipList';
import ClipToolbar from './ClipToolbar';
import ClipViewer from './ClipViewer';
import NoClips from './NoClips';
import { useClipBrowser } from './useClipBrowser';
import { useClipUpload } from './useClipUpload';

export default function VideoPage({ store, initialClip, initialStartSec }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useBreakpoint();
  const isAdmin = useSelector(selectIsAdmin);
  const browser = useClipBrowser(store, initialClip, initialStartSec);
  const { cameras, clip, date, query } = browser;
  const { upload, pickClip, dialogs } = useClipUpload(store, browser);
  const { discardDialog } = useLeaveGuard(upload.isRunning, {
    icon: 'tray-remove',
    title: t('video.leave.title'),
    message: t('video.leave.message'),
    confirmLabel: t('video.leave.confirm'),
    cancelLabel: t('video.leave.cancel'),
  });
  const hasPanel = isWide && Boolean(date);
  const clipList = <ClipList store={store} browser={browser} upload={upload} />;
  const uploadButtonProps = isAdmin && {
    requiresNetwork: true,
    icon: 'tray-arrow-up',
    label: t('video.upload'),
    disabled: upload.isRunning,
    onPress: pickClip,
  };

  // On a narrow window the clip list scrolls the player and the upload out of view.
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0 });
  }, [clip?.id, upload.file]);

  return (
    <Page
      scrollRef={scrollRef}
      query={query}
      title={t('video.title')}
      subtitle={
        cameras.length > 0
          ? `${store.name} · ${t('video.cameraCount', { count: cameras.length })}`
          : store.name
      }
      actions={isAdmin && <HeaderButton {...uploadButtonProps} />}
      toolbar={date && <ClipToolbar store={store} browser={browser} />}
      panel={hasPanel && clipList}
      onBack={navigation.goBack}
    >
      {!hasPanel && <UploadProgress upload={upload} />}
      <QueryView query={query}>
        {() =>
          clip ? (
            <>
              <ClipViewer key={clip.id} store={store} browser={browser} />
              {!hasPanel && clipList}
            </>
          ) : (
            <NoClips
              store={store}
              browser={browser}
              uploadButtonProps={uploadButtonProps}
            />
          )
        }
      </QueryView>
      {dialogs}
      {discardDialog}
    </Page>
  );
}
