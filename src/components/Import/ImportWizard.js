import { startTransition, useEffect, useState } from 'react';
import FileStep from './FileStep/FileStep';
import HistoryLayout from './History/HistoryLayout';
import PastImport from './History/PastImport';
import MappingSteps from './MappingSteps/MappingSteps';
import ProgressStep from './ResultStep/ProgressStep';
import ResultStep from './ResultStep/ResultStep';

/**
 * Shows the current step. The file and its rows stay in component state, because Redux would
 * copy and freeze them.
 */
export default function ImportWizard({ stores, routeParams }) {
  const [storeId, setStoreId] = useState(routeParams?.storeId);
  const [kind, setKind] = useState('traffic');
  const [state, setState] = useState({});
  const { file, choices, submission, jobs, pastJob } = state;
  const store =
    stores.length === 1 ? stores[0] : stores.find(({ id }) => id === storeId);

  // An "Import" link leaves a result, but never unfinished work.
  useEffect(() => {
    setStoreId(currentId => routeParams?.storeId ?? currentId);
    setState(current => (current.jobs || current.pastJob ? {} : current));
  }, [routeParams]);

  // A transition renders in slices, so the spinner keeps turning while a large step mounts.
  const openStep = newState => startTransition(() => setState(newState));
  const restart = () => setState({});
  const returnToColumns = () => setState({ file, choices });
  const shownJobIds = (jobs ?? [pastJob]).map(job => job?.id);

  function showJob(job) {
    if (!shownJobIds.includes(job.id)) {
      setState({ pastJob: job });
    }
  }

  if (file && !submission) {
    return (
      <MappingSteps
        file={file}
        choices={choices}
        onChange={changes =>
          setState({ file, choices: { ...choices, ...changes } })
        }
        onSubmit={newSubmission =>
          setState({ file, choices, submission: newSubmission })
        }
        onBack={restart}
      />
    );
  }
  if (file && !jobs) {
    return (
      <ProgressStep
        file={file}
        submission={submission}
        onFinish={finishedJobs => openStep({ ...state, jobs: finishedJobs })}
        onBack={returnToColumns}
      />
    );
  }
  return (
    <HistoryLayout selectedJobIds={shownJobIds} onSelectJob={showJob}>
      {jobs && (
        <ResultStep
          {...state}
          onRestart={restart}
          onChangeColumns={returnToColumns}
        />
      )}
      {pastJob && (
        <PastImport key={pastJob.id} job={pastJob} onRestart={restart} />
      )}
      {!jobs && !pastJob && (
        <FileStep
          stores={stores}
          store={store}
          kind={kind}
          onStoreChange={setStoreId}
          onKindChange={setKind}
          onLoad={loadedFile =>
            openStep({ file: loadedFile, choices: loadedFile.initialChoices })
          }
          onSelectJob={showJob}
        />
      )}
    </HistoryLayout>
  );
}
