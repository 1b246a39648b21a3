import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/common';
import HistoryRow from '../History/HistoryRow';
import ResultSummary from './ResultSummary';

/** The jobs of a file that was split between stores. */
export default function StoreResults({ jobs, omittedRowCount, onSelect }) {
  const { t } = useTranslation();
  const message = t('import.result.storesDone', {
    storeCount: jobs.length,
    doneCount: jobs.filter(job => job.status === 'done').length,
  });

  return (
    <FlashList
      nestedScrollEnabled
      data={jobs}
      renderItem={({ item, index }) => (
        <HistoryRow job={item} onPress={() => onSelect(index)} />
      )}
      ListHeaderComponent={
        <>
          <ResultSummary
            jobs={jobs}
            message={message}
            omittedRowCount={omittedRowCount}
          />
          <Divider />
        </>
      }
    />
  );
}
