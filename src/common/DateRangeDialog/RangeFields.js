import { useTranslation } from 'react-i18next';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import DateRangeFields from '../Field/DateRangeFields';
import Field from '../Field/Field';
import { Row } from '../Stack/Stack';
import YearStepper from '../Stepper/YearStepper';
import styles from './styles';

export default function RangeFields({ range, today, onChange }) {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  return (
    <Row wrap gap="md">
      <Field
        label={t('dateRange.year')}
        isLabelHidden={!isWide}
        style={!isWide && styles.fullWidth}
      >
        <YearStepper
          range={range}
          today={today}
          style={styles.yearStepper}
          onChange={onChange}
        />
      </Field>
      <DateRangeFields range={range} onChange={onChange} />
    </Row>
  );
}
