import { useTranslation } from 'react-i18next';
import { DateRangeDialog, Stepper } from '@/common';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { resolveRange } from '@/utils/dateRanges';
import { addToDate, countDays, MIN_YEAR } from '@/utils/dates';

/** Moves a range by its own length. Its label opens the `DateRangeDialog`. */
export default function RangeStepper({ value, today, onChange }) {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const { from, to } = resolveRange(value, today);
  const rangeText = useFormat().dateRange({ from, to });
  const isOneDay = from === to;

  function moveRange(direction) {
    const dayCount = direction * countDays({ from, to });
    onChange({ from: addToDate(from, dayCount), to: addToDate(to, dayCount) });
  }

  return (
    <>
      <Stepper
        label={
          isOneDay && to === today
            ? t('dateRange.todayWithDate', { date: rangeText })
            : rangeText
        }
        previousLabel={t(
          isOneDay ? 'dateRange.previousDay' : 'transactions.previousRange',
        )}
        nextLabel={t(isOneDay ? 'dateRange.nextDay' : 'transactions.nextRange')}
        hasPrevious={from > `${MIN_YEAR}-01-01`}
        hasNext={to < today}
        onStep={moveRange}
        onLabelPress={dialog.open}
      />
      {dialog.isOpen && (
        <DateRangeDialog
          value={value}
          today={today}
          onChange={onChange}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
