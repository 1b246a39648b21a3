import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/common';
import { DATE_FORMATS } from '@/csv/dates';
import { getColumnName } from '@/csv/messages';
import { NUMBER_FORMATS } from '@/csv/numbers';

const NO_FORMAT = 'none';

/** Selects the date or number format of the column that `detection` describes. */
export default function FormatSelect({
  table,
  detection: { category, columnIndex },
  formats,
  onChange,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const isDate = category === 'date';
  const format = formats[columnIndex] ?? NO_FORMAT;
  const values = union(isDate ? DATE_FORMATS : NUMBER_FORMATS, [format]);

  return (
    <SelectField
      {...fieldProps}
      label={
        isDate
          ? t('import.columns.dateFormat')
          : t('import.options.numberFormat', {
              column: getColumnName(t, table, columnIndex),
            })
      }
      options={values.map(value => ({
        value,
        label: t(`import.formats.${value}`),
      }))}
      value={format}
      onChange={value => value !== NO_FORMAT && onChange(columnIndex, value)}
    />
  );
}
