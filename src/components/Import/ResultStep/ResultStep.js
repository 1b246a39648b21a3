import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import StepCard, { StepButton } from '../StepCard/StepCard';
import JobCard from './JobCard';
import JobResult from './JobResult';
import StoreResults from './StoreResults';

export default function ResultStep({
  file,
  choices,
  submission,
  jobs,
  onRestart,
  onChangeColumns,
}) {
  const { t } = useTranslation();
  const { batches, omittedRowCount } = submission;
  const isSplit = jobs.length > 1;
  const [jobIndex, setJobIndex] = useState(isSplit ? null : 0);

  const fileButtons = (
    <>
      <StepButton
        variant="secondary"
        label={t('import.result.another')}
        onPress={onRestart}
      />
      {jobs.some(job => job.status === 'failed') && (
        <StepButton
          label={t('import.result.changeColumns')}
          onPress={onChangeColumns}
        />
      )}
    </>
  );

  if (jobIndex === null) {
    return (
      <StepCard
        step="result"
        title={file.name}
        details={[
          t(`import.kinds.${file.kind}`),
          t('storePicker.storeCount', { count: jobs.length }),
        ]}
        footer={fileButtons}
      >
        <StoreResults
          jobs={jobs}
          omittedRowCount={omittedRowCount}
          onSelect={setJobIndex}
        />
      </StepCard>
    );
  }

  const allStoresButton = (
    <StepButton
      variant="secondary"
      icon="arrow-left"
      label={t('storePicker.allStores')}
      onPress={() => setJobIndex(null)}
    />
  );
  return (
    <JobCard
      job={jobs[jobIndex]}
      buttons={isSplit ? allStoresButton : fileButtons}
    >
      <JobResult
        job={jobs[jobIndex]}
        source={{
          table: file.table,
          fields: choices.fields,
          rows: batches[jobIndex].rows,
        }}
        omittedRowCount={isSplit ? 0 : omittedRowCount}
      />
    </JobCard>
  );
}
