import rangeRight from 'lodash/rangeRight';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '@/hooks/useDisclosure';
import { moveRangeToYear } from '@/utils/dateRanges';
import { getYear, MIN_YEAR } from '@/utils/dates';
import OptionDialog from '../OptionDialog/OptionDialog';
import Stepper from './Stepper';

/**
 * Shows the year in which `range` (`{from, to}`) ends, and moves the range by whole years.
 * Its label opens a list of the years.
 */
export default function YearStepper({ range, today, onChange, style }) {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const year = getYear(range.to);
  const minYear = MIN_YEAR + year - getYear(range.from);
  const maxYear = Math.max(year, getYear(today));
  const selectYear = newYear => onChange(moveRangeToYear(range, newYear));

  return (
    <>
      <Stepper
        label={String(year)}
        previousLabel={t('dateRange.previousYear')}
        nextLabel={t('dateRange.nextYear')}
        hasPrevious={year > minYear}
        hasNext={year < maxYear}
        style={style}
        onStep={yearCount => selectYear(year + yearCount)}
        onLabelPress={dialog.open}
      />
      {dialog.isOpen && (
        <OptionDialog
          title={t('dateRange.year')}
          options={rangeRight(minYear, maxYear + 1).map(value => ({
            value,
            label: String(value),
          }))}
          value={year}
          onChange={selectYear}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
