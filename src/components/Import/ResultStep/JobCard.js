import { useTranslation } from 'react-i18next';
import { ROUTES } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import StepCard, { StepButton } from '../StepCard/StepCard';
import { useJobStore } from '../useJobStore';

/** The frame of one job's result. `buttons` precede the link to the last imported day. */
export default function JobCard({ job, buttons, children }) {
  const { t } = useTranslation();
  const { openStoreScreen } = useAppNavigation();
  const store = useJobStore(job);
  const footer = (
    <>
      {buttons}
      {job.status === 'done' && store && (
        <StepButton
          label={t('import.result.viewDashboard')}
          onPress={() =>
            openStoreScreen(ROUTES.storeDashboard, {
              storeId: store.id,
              date: job.lastDate,
            })
          }
        />
      )}
    </>
  );

  return (
    <StepCard
      step="result"
      title={job.fileName}
      details={[
        t(`import.kinds.${job.kind}`),
        store?.name,
        t('import.rowCount', { count: job.rowCount }),
      ]}
      footer={footer}
    >
      {children}
    </StepCard>
  );
}
