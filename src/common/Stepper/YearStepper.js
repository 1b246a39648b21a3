import { useTranslation } from 'react-i18next';
import { moveRangeToYear } from '@/utils/dateRanges';
import { getYear, MIN_YEAR } from '@/utils/dates';
import Stepper from './Stepper';

/** Shows the year in which `range` (`{from, to}`) ends, and moves the range by whole years. */
export default function YearStepper({ range, today, onChange, style }) {
  const { t } = useTranslation();
  const year = getYear(range.to);
  return (
    <Stepper
      label={String(year)}
      previousLabel={t('dateRange.previousYear')}
      nextLabel={t('dateRange.nextYear')}
      hasPrevious={getYear(range.from) > MIN_YEAR}
      hasNext={year < getYear(today)}
      style={style}
      onStep={yearCount => onChange(moveRangeToYear(range, year + yearCount))}
    />
  );
}
