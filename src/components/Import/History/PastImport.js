import { useTranslation } from 'react-i18next';
import { CardSection, KpiRowSkeleton, QueryView } from '@/common';
import {
  importsApi,
  isJobRunning,
  JOB_POLLING_INTERVAL_MS,
  useGetImportQuery,
} from '@/store/imports/importsApi';
import JobCard from '../ResultStep/JobCard';
import JobProgress from '../ResultStep/JobProgress';
import JobResult from '../ResultStep/JobResult';
import { StepButton } from '../StepCard/StepCard';

/** Loads the row errors of `job`, an item of the history. */
export default function PastImport({ job: listedJob, onRestart }) {
  const { t } = useTranslation();
  const params = { id: listedJob.id };
  const { data: job = listedJob } =
    importsApi.endpoints.getImport.useQueryState(params);
  const query = useGetImportQuery(params, {
    pollingInterval: isJobRunning(job) ? JOB_POLLING_INTERVAL_MS : 0,
    refetchOnFocus: false,
  });
  const skeleton = (
    <CardSection>
      <KpiRowSkeleton />
    </CardSection>
  );

  return (
    <JobCard
      job={job}
      buttons={
        <StepButton
          variant="secondary"
          label={t('import.result.newImport')}
          onPress={onRestart}
        />
      }
    >
      <QueryView fill isBare query={query} skeleton={skeleton}>
        {loadedJob =>
          isJobRunning(loadedJob) ? (
            <JobProgress status={loadedJob.status} />
          ) : (
            <JobResult job={loadedJob} />
          )
        }
      </QueryView>
    </JobCard>
  );
}
