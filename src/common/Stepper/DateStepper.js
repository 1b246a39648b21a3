import { useTranslation } from 'react-i18next';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/ServicesContext';
import { addToDate, MIN_YEAR } from '@/utils/dates';
import Stepper from './Stepper';

/** Steps through the dates up to `today`. Its label opens the platform's date picker. */
export default function DateStepper({ value, today, onChange, style }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const picker = useDisclosure();
  const date = useFormat().date(value, 'long');

  return (
    <>
      <Stepper
        label={value === today ? t('dateRange.todayWithDate', { date }) : date}
        previousLabel={t('dateRange.previousDay')}
        nextLabel={t('dateRange.nextDay')}
        hasPrevious={value > `${MIN_YEAR}-01-01`}
        hasNext={value < today}
        style={style}
        onStep={dayCount => onChange(addToDate(value, dayCount))}
        onLabelPress={picker.open}
      />
      {picker.isOpen && (
        <DateTimePicker
          title={t('dateRange.date')}
          mode="date"
          value={value}
          maxDate={today}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}
