import { useTranslation } from 'react-i18next';
import { StoreLoader } from '@/common';
import VideoPage from './VideoPage';

/** Shows the clips of `params.storeId`. With `params.clip` it plays that one from `params.startSec`. */
export default function Video({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <StoreLoader storeId={params.storeId} title={t('video.title')}>
      {store => (
        <VideoPage
          store={store}
          initialClip={params.clip}
          initialStartSec={params.startSec}
        />
      )}
    </StoreLoader>
  );
}
