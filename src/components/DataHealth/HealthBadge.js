import { useTranslation } from 'react-i18next';
import { Badge } from '@/common';

const TONES_BY_STATUS = {
  silent: 'negative',
  noData: 'neutral',
  gaps: 'warning',
  noOpeningHours: 'neutral',
  complete: 'positive',
};

export default function HealthBadge({ store: { status, gapDayCount } }) {
  const { t } = useTranslation();
  return (
    <Badge
      hasDot
      tone={TONES_BY_STATUS[status]}
      label={t(`dataHealth.status.${status}`, { count: gapDayCount })}
    />
  );
}
