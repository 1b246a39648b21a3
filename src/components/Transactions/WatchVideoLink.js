import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column, Icon, IconTile, Text, Touchable } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { ROUTES } from '@/navigation/routes';
import { getClipPosition } from '@/utils/clips';
import styles from './styles';

/** Opens `clip` at `instant`. */
export default function WatchVideoLink({ store, clip, instant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detail = `${clip.camera}, ${useFormat().timeWithSeconds(instant, store.timeZone)}`;
  return (
    <Touchable
      aria-label={`${t('transactions.watchVideo')}: ${detail}`}
      style={styles.videoLink}
      onPress={() =>
        navigation.navigate(ROUTES.video, {
          storeId: store.id,
          clip,
          startSec: getClipPosition(clip, instant),
        })
      }
    >
      <IconTile icon="cctv" tone="primary" />
      <Column fill>
        <Text weight="medium" color="primary">
          {t('transactions.watchVideo')}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {detail}
        </Text>
      </Column>
      <Icon name="play-circle-outline" size={24} color="primary" />
    </Touchable>
  );
}
