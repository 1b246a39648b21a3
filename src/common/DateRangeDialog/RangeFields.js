import max from 'lodash/max';
import min from 'lodash/min';
import { useTranslation } from 'react-i18next';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import DateTimeField from '../Field/DateTimeField';
import Field from '../Field/Field';
import { Row } from '../Stack/Stack';
import YearStepper from '../Stepper/YearStepper';
import styles from './styles';

/** Moving one end past the other takes that end along, so the range is never reversed. */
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
      <DateTimeField
        label={t('dateRange.from')}
        value={range.from}
        style={styles.dateField}
        onChange={from => onChange({ from, to: max([from, range.to]) })}
      />
      <DateTimeField
        label={t('dateRange.to')}
        value={range.to}
        style={styles.dateField}
        onChange={to => onChange({ from: min([range.from, to]), to })}
      />
    </Row>
  );
}
