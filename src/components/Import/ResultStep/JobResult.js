import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardHeader, Divider, TableHeader, TableRow, TextLink } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useFormat } from '@/hooks/useFormat';
import { useJobStore } from '../useJobStore';
import DeleteDatesLink from './DeleteDatesLink';
import { describeRowError, listExportRows } from './rejectedRows';
import ResultSummary from './ResultSummary';
import { useRejectionColumns } from './useRejectionColumns';

// FlashList cannot lay out a jump over more than about 10,000 unmeasured rows.
const PAGE_SIZE = 5000;

/** A finished job. The summary scrolls with the rejected rows, which leaves them room on a phone. */
export default function JobResult({ job, source, omittedRowCount }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { cardPadding } = useBreakpoint();
  const csvExport = useCsvExport();
  const columns = useRejectionColumns();
  const store = useJobStore(job);
  const storeName = store?.name;
  const [pageCount, setPageCount] = useState(1);
  const listedErrors = useMemo(
    () => job.errors.slice(0, pageCount * PAGE_SIZE),
    [job.errors, pageCount],
  );
  const context = { t, storeName, source };

  const message =
    job.status === 'done'
      ? t('import.result.doneMessage', {
          store: storeName,
          dates: format.dateRange({ from: job.firstDate, to: job.lastDate }),
        })
      : t(`import.result.failures.${job.failureCode}`);

  function exportRejectedRows() {
    csvExport.run({
      fileName: 'rejected-rows.csv',
      rows: listExportRows(job.errors, context),
      delimiter: source?.table.delimiter,
    });
  }

  const header = (
    <>
      <ResultSummary
        jobs={[job]}
        message={message}
        omittedRowCount={omittedRowCount}
      >
        {job.status === 'done' && store && (
          <DeleteDatesLink job={job} store={store} />
        )}
      </ResultSummary>
      {job.errors.length > 0 && (
        <>
          <View style={{ paddingHorizontal: cardPadding }}>
            <CardHeader title={t('import.result.rejectedRows')}>
              <TextLink
                icon="tray-arrow-down"
                label={t('import.result.export')}
                isLoading={csvExport.isRunning}
                onPress={exportRejectedRows}
              />
            </CardHeader>
          </View>
          <Divider />
          <TableHeader columns={columns} />
        </>
      )}
    </>
  );

  return (
    <FlashList
      nestedScrollEnabled
      data={listedErrors}
      keyExtractor={error => String(error.index)}
      renderItem={({ item }) => (
        <TableRow columns={columns} row={describeRowError(item, context)} />
      )}
      ListHeaderComponent={header}
      onEndReached={() =>
        listedErrors.length < job.errors.length && setPageCount(pageCount + 1)
      }
    />
  );
}
