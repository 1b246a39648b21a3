import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { FilterChip, Note } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

/** A player may stop a few frames before the position that it was asked for. */
const SEEK_TOLERANCE_SEC = 0.5;

/** Lists a clip's `receipts`, oldest first. Pressing one seeks to its `positionSec`. */
export default function ClipReceipts({ store, receipts, playback }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (receipts.length === 0) {
    return <Note icon="receipt-text-outline">{t('video.noReceipts')}</Note>;
  }

  const currentReceipt = receipts.findLast(
    receipt => receipt.positionSec <= playback.positionSec + SEEK_TOLERANCE_SEC,
  );
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('video.receipts')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {receipts.map(receipt => (
        <FilterChip
          key={receipt.id}
          icon="receipt-text-outline"
          label={`${format.timeWithSeconds(receipt.time, store.timeZone)} · ${format.money(receipt.total, store.currency)}`}
          isSelected={receipt.positionSec === currentReceipt?.positionSec}
          onPress={() => playback.seekTo(receipt.positionSec)}
        />
      ))}
    </ScrollView>
  );
}
