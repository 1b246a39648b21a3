import max from 'lodash/max';
import min from 'lodash/min';
import { useTranslation } from 'react-i18next';
import DateTimeField from './DateTimeField';
import styles from './styles';

/** Two fields for a `Row`. Moving one end past the other takes that end along, so `range` is never reversed. */
export default function DateRangeFields({ range, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <DateTimeField
        label={t('dateRange.from')}
        value={range.from}
        style={styles.rangeField}
        onChange={from => onChange({ from, to: max([from, range.to]) })}
      />
      <DateTimeField
        label={t('dateRange.to')}
        value={range.to}
        style={styles.rangeField}
        onChange={to => onChange({ from: min([range.from, to]), to })}
      />
    </>
  );
}
