import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmButton,
  DateRangeFields,
  Dialog,
  Note,
  OfflineNote,
  QueryView,
  Row,
  SegmentedControl,
  Text,
} from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { useDeleteRecordsMutation } from '@/store/dataHealth/dataHealthApi';
import { useGetRecordSummaryQuery } from '@/store/imports/importsApi';
import { showSuccessToast } from '@/utils/toast';
import { KINDS } from './feeds';

/** Deletes a store's traffic or receipts for a date range, after a confirmation with their count. */
export default function DeleteRecordsDialog({
  store,
  initialKind = KINDS[0],
  initialRange,
  onClose,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [kind, setKind] = useState(initialKind);
  const [range, setRange] = useState(initialRange);
  const [deleteRecords] = useDeleteRecordsMutation();
  const query = useGetRecordSummaryQuery(
    { id: store.id, ...range },
    { refetchOnMountOrArgChange: true },
  );
  const count = query.currentData?.[kind].count ?? 0;

  async function removeRecords() {
    await deleteRecords({ id: store.id, kind, ...range }).unwrap();
    onClose();
    showSuccessToast(t(`dataHealth.${kind}.deleted`));
  }

  const renderCount = ({ [kind]: summary }) => (
    <Note isBoxed tone={summary.count > 0 ? 'warning' : 'neutral'}>
      {summary.count > 0
        ? t(`dataHealth.${kind}.found`, {
            count: summary.count,
            days: t('dataHealth.onDayCount', { count: summary.dates.length }),
          })
        : t(`dataHealth.${kind}.noneFound`)}
    </Note>
  );

  return (
    <Dialog title={t('dataHealth.deleteData')} onClose={onClose}>
      <OfflineNote />
      <Text color="textMuted">
        {t('dataHealth.deleteIntro', { name: store.name })}
      </Text>
      <SegmentedControl
        label={t('dataHealth.kind')}
        options={KINDS.map(value => ({
          value,
          label: t(`dataHealth.${value}.name`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <Row gap="md" align="flex-start">
        <DateRangeFields range={range} onChange={setRange} />
      </Row>
      <QueryView
        isBare
        query={query}
        skeleton={<Note isBoxed>{t('dataHealth.counting')}</Note>}
      >
        {renderCount}
      </QueryView>
      <Row wrap gap="md" justify="flex-end">
        <Button
          variant="secondary"
          label={t('actions.cancel')}
          onPress={onClose}
        />
        <ConfirmButton
          variant="destructive"
          label={t(`dataHealth.${kind}.delete`)}
          disabled={count === 0}
          confirmation={{
            title: t(`dataHealth.${kind}.confirmTitle`, { count }),
            message: t(`dataHealth.${kind}.confirmMessage`, {
              name: store.name,
              dates: format.dateRange(range),
            }),
            confirmLabel: t('actions.delete'),
          }}
          onConfirm={removeRecords}
        />
      </Row>
    </Dialog>
  );
}
