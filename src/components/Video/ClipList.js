import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Card,
  CardHeader,
  Column,
  DetailPanel,
  Icon,
  Note,
  Text,
  Touchable,
  UploadProgress,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { selectIsAdmin } from '@/store/session/sessionSlice';
import styles from './styles';

function ClipRow({ store, clip, browser }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isSelected = clip.id === browser.clip.id;
  const isPlaying = isSelected && !browser.isPaused;
  const time = format.time(clip.recordedAt, store.timeZone);
  const duration = format.duration(clip.durationSec);
  const selectedIcon = isPlaying ? 'pause-circle' : 'play-circle';

  return (
    <Touchable
      aria-label={t(isPlaying ? 'video.pauseClip' : 'video.playClip', {
        time,
        duration,
      })}
      style={[styles.clipRow, isSelected && styles.selectedClipRow]}
      onPress={() =>
        isSelected
          ? browser.setIsPaused(isPlaying)
          : browser.selectClip(clip, { shouldPlay: true })
      }
    >
      <Column style={[styles.clipTile, isSelected && styles.selectedClipTile]}>
        <Icon
          name="cctv"
          size={24}
          color={isSelected ? 'onNavy' : 'textMuted'}
        />
      </Column>
      <Column fill>
        <Text weight="semiBold">{time}</Text>
        <Text
          variant="caption"
          color="textMuted"
        >{`${duration} · ${format.fileSize(clip.sizeBytes)}`}</Text>
      </Column>
      <Icon
        name={isSelected ? selectedIcon : 'play-circle-outline'}
        size={26}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
}

/** The selected camera's clips of the day: a side panel on a wide window, else a card. */
export default function ClipList({ store, browser, upload }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useBreakpoint();
  const isAdmin = useSelector(selectIsAdmin);
  const titles = {
    title: t('video.clips'),
    subtitle: compact([
      browser.clip?.camera,
      format.date(browser.date, 'long'),
    ]).join(' · '),
  };

  const content = (
    <>
      <Column style={styles.clipRows}>
        {browser.cameraClips.map(clip => (
          <ClipRow key={clip.id} store={store} clip={clip} browser={browser} />
        ))}
        {!browser.clip && browser.query.currentData && (
          <Text color="textMuted">{t('video.empty.dayTitle')}</Text>
        )}
      </Column>
      {isAdmin && <Note>{t('video.limits')}</Note>}
    </>
  );

  return isWide ? (
    <DetailPanel {...titles}>
      <UploadProgress upload={upload} />
      {content}
    </DetailPanel>
  ) : (
    <Card>
      <CardHeader {...titles} />
      {content}
    </Card>
  );
}
