import map from 'lodash/map';
import { Card, CardHeader } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { describeClip } from '@/utils/clips';
import ClipActions from './ClipActions';
import ClipReceipts from './ClipReceipts';
import ClipTimeline from './ClipTimeline';
import { useClipReceipts } from './useClipReceipts';
import { usePlayback } from './usePlayback';
import VideoPlayer from './VideoPlayer/VideoPlayer';

/** The player and the details of the selected clip. Key it by the clip's id. */
export default function ClipViewer({ store, browser }) {
  const format = useFormat();
  const { clip } = browser;
  const playback = usePlayback(browser);
  const receipts = useClipReceipts(clip);

  return (
    <>
      <VideoPlayer
        store={store}
        clip={clip}
        playback={playback}
        markerPositionsSec={map(receipts, 'positionSec')}
      />
      <Card gap="sm">
        <CardHeader
          title={describeClip(clip, store.timeZone, format)}
          subtitle={`${format.duration(clip.durationSec)} · ${format.fileSize(clip.sizeBytes)}`}
        >
          <ClipActions
            store={store}
            browser={browser}
            hasReceipts={receipts?.length > 0}
          />
        </CardHeader>
        {receipts && (
          <ClipReceipts store={store} receipts={receipts} playback={playback} />
        )}
        <ClipTimeline
          clips={browser.cameraClips}
          selectedId={clip.id}
          timeZone={store.timeZone}
        />
      </Card>
    </>
  );
}
