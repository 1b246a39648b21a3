import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsLive } from '@/store/live/liveSlice';
import Badge from '../Badge/Badge';

/** Shows "Live" only while the server can announce changes. */
export default function LiveBadge() {
  const { t } = useTranslation();
  const isLive = useSelector(selectIsLive);
  return isLive && <Badge hasDot tone="positive" label={t('live.badge')} />;
}
