import { useTranslation } from 'react-i18next';
import { Icon, SelectField } from '@/common';
import { FIELDS_BY_KIND } from '@/csv/fields';
import { getColumnName } from '@/csv/messages';
import styles from './styles';

const NO_FIELD = 'none';

/** Selects the field of one column. `onChange` receives the column index, and the field or null. */
export default function FieldSelect({
  file,
  columnIndex,
  field,
  onChange,
  style,
}) {
  const { t } = useTranslation();
  const options = [
    { value: NO_FIELD, label: t('import.columns.skip') },
    ...FIELDS_BY_KIND[file.kind].map(value => ({
      value,
      label: t(`import.fields.${value}`),
    })),
  ];
  return (
    <SelectField
      isLabelHidden
      label={t('import.columns.fieldFor', {
        column: getColumnName(t, file.table, columnIndex),
      })}
      options={options}
      value={field ?? NO_FIELD}
      accessory={
        field && <Icon name="check-circle" size={18} color="positive" />
      }
      style={style}
      boxStyle={[styles.fieldSelect, !field && styles.unmappedSelect]}
      onChange={value =>
        onChange(columnIndex, value === NO_FIELD ? null : value)
      }
    />
  );
}
