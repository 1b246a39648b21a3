import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, EmptyState } from '@/common';
import { useAction } from '@/hooks/useAction';
import { runImportJob } from '@/store/imports/importThunks';
import { saveMapping } from '@/store/imports/savedMappings';
import StepCard from '../StepCard/StepCard';
import JobProgress from './JobProgress';

/** Runs one job per batch of `submission`, and passes the finished jobs to `onFinish`. */
export default function ProgressStep({ file, submission, onFinish, onBack }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { batches, mapping, replaceExisting, sensorName } = submission;
  const finishedJobs = useRef([]);
  const [progress, setProgress] = useState(null);

  const action = useAction(async (_, idempotencyKey) => {
    const jobs = finishedJobs.current;
    while (jobs.length < batches.length) {
      const jobIndex = jobs.length;
      const request = {
        ...batches[jobIndex],
        kind: file.kind,
        fileName: file.name,
        replaceExisting,
        sensorName,
        idempotencyKey: `${idempotencyKey}-${jobIndex}`,
      };
      jobs.push(
        await dispatch(
          runImportJob(request, status => setProgress({ jobIndex, status })),
        ),
      );
    }
    if (jobs.some(job => job.status === 'done')) {
      await saveMapping(file, mapping);
    }
    onFinish(jobs);
  });

  const startImport = useRef(action.run);
  useEffect(() => {
    startImport.current();
  }, []);

  const { jobIndex = 0, status = 'parsing' } = progress ?? {};
  const storeName = file.stores.find(
    store => store.id === batches[jobIndex].storeId,
  ).name;

  return (
    <StepCard
      step="result"
      title={file.name}
      details={[t(`import.kinds.${file.kind}`), storeName]}
    >
      {progress && !action.isRunning ? (
        <EmptyState
          isBare
          icon="alert-circle"
          tone="negative"
          title={t('import.progress.interruptedTitle')}
          message={t('import.progress.interruptedMessage')}
        >
          <Button
            variant="secondary"
            label={t('actions.back')}
            onPress={onBack}
          />
          <Button
            requiresNetwork
            label={t('actions.tryAgain')}
            onPress={action.run}
          />
        </EmptyState>
      ) : (
        <JobProgress
          status={status}
          jobIndex={jobIndex}
          jobCount={batches.length}
          storeName={storeName}
        />
      )}
    </StepCard>
  );
}
