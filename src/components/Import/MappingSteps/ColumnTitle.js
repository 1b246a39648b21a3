import { useTranslation } from 'react-i18next';
import { Text } from '@/common';
import { isRequiredField } from '@/csv/fields';
import { getColumnName } from '@/csv/messages';

export default function ColumnTitle({
  file,
  columnIndex,
  field,
  ...textProps
}) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textMuted" numberOfLines={1} {...textProps}>
      <Text variant="caption" weight="semiBold">
        {getColumnName(t, file.table, columnIndex)}
      </Text>
      {isRequiredField(file.kind, field) &&
        ` · ${t('import.columns.required')}`}
    </Text>
  );
}
