import max from 'lodash/max';
import min from 'lodash/min';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DateTimeField,
  Dialog,
  Note,
  OfflineNote,
  QueryView,
  Row,
  SegmentedControl,
  Text,
} from '@/common';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useGetRecordSummaryQuery } from '@/store/imports/importsApi';
import DeleteConfirmation from './DeleteConfirmation';
import { KINDS } from './feeds';
import styles from './styles';

/** Deletes a store's traffic or receipts for a date range, after a confirmation with their count. */
export default function DeleteRecordsDialog({
  store,
  initialKind = KINDS[0],
  initialRange,
  onClose,
}) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(initialKind);
  const [range, setRange] = useState(initialRange);
  const confirmation = useDisclosure();
  const query = useGetRecordSummaryQuery(
    { id: store.id, ...range },
    { refetchOnMountOrArgChange: true },
  );
  const count = query.currentData?.[kind].count ?? 0;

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
        <DateTimeField
          label={t('dateRange.from')}
          value={range.from}
          style={styles.fill}
          onChange={from => setRange({ from, to: max([from, range.to]) })}
        />
        <DateTimeField
          label={t('dateRange.to')}
          value={range.to}
          style={styles.fill}
          onChange={to => setRange({ from: min([range.from, to]), to })}
        />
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
        <Button
          requiresNetwork
          variant="destructive"
          label={t(`dataHealth.${kind}.delete`)}
          disabled={count === 0}
          onPress={confirmation.open}
        />
      </Row>
      {confirmation.isOpen && (
        <DeleteConfirmation
          store={store}
          kind={kind}
          range={range}
          count={count}
          onDelete={onClose}
          onClose={confirmation.close}
        />
      )}
    </Dialog>
  );
}
