import { useTranslation } from 'react-i18next';
import { Note } from '@/common';
import { useFormat } from '@/hooks/useFormat';

const TIMESTAMP = /^(.{10})(?:T(.{5}):\d\d(Z)?(.*))?$/;
const COUNT = /^\d+$/;

function formatTimestamp(format, timestamp) {
  const [, date, time, utcMarker, offset] = TIMESTAMP.exec(timestamp);
  const zone = utcMarker || offset ? ` UTC${offset}` : '';
  const dateText = format.date(date, 'long');
  return time ? `${dateText}, ${format.clockTime(time)}${zone}` : dateText;
}

function findErrorCode({ parseError, periodStart, time, visitorsIn }) {
  if (parseError) {
    return parseError;
  }
  if (!periodStart && !time) {
    return 'missingValue';
  }
  return visitorsIn && !COUNT.test(visitorsIn) ? 'invalidCount' : null;
}

/** Spells out a converted `row`, so that a wrong column or format shows before the import. */
export default function FirstRowReading({ row, currency, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const timestamp = row.periodStart ?? row.time;
  const amount = row.total ?? row.amount;
  const errorCode = findErrorCode(row);

  if (errorCode) {
    return (
      <Note tone="warning" style={style}>
        {t('import.columns.unreadable', {
          rowNumber: row.row,
          reason: t(`import.reasons.${errorCode}`),
        })}
      </Note>
    );
  }
  const parts = [
    formatTimestamp(format, timestamp),
    row.visitorsIn &&
      t('import.columns.visitors', { count: Number(row.visitorsIn) }),
    row.avgDwellSec &&
      t('import.columns.dwell', {
        duration: format.duration(Number(row.avgDwellSec)),
      }),
    amount && format.money(Number(amount), currency),
  ];
  return (
    <Note tone="positive" style={style}>
      {t('import.columns.readsAs', {
        rowNumber: row.row,
        reading: parts.filter(Boolean).join(' · '),
      })}
    </Note>
  );
}
