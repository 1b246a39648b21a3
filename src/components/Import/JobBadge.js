import { useTranslation } from 'react-i18next';
import { Badge } from '@/common';
import { isJobRunning } from '@/store/imports/importsApi';

const BADGE_PROPS = {
  running: { tone: 'info', icon: 'progress-clock' },
  done: { tone: 'positive', icon: 'check' },
  failed: { tone: 'negative', icon: 'close' },
};

export default function JobBadge({ job }) {
  const { t } = useTranslation();
  const status = isJobRunning(job) ? 'running' : job.status;
  return (
    <Badge {...BADGE_PROPS[status]} label={t(`import.statuses.${status}`)} />
  );
}
