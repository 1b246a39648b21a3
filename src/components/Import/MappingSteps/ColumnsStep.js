import omit from 'lodash/omit';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CardHeader, CardSection, QueryList } from '@/common';
import { assignField } from '@/csv/fields';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import StepCard, { StepButton } from '../StepCard/StepCard';
import ColumnRow from './ColumnRow';
import FormatBar from './FormatBar';
import MappingNotes from './MappingNotes';
import PreviewTable from './PreviewTable';

const PREVIEW_ROW_COUNT = 10;

export default function ColumnsStep({
  file,
  choices,
  conversion,
  submitAction,
  onChange,
  onReview,
  onBack,
}) {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const { fields, formats, hasReceiptPrefix } = choices;
  const { rows, assignments, isPending } = conversion;
  const rowCount = file.table.records.length;
  const records = useMemo(
    () => file.table.records.slice(0, PREVIEW_ROW_COUNT),
    [file],
  );
  const needsReview = assignments?.some(assignment => assignment.needsReview);

  const changeField = useCallback(
    (columnIndex, field) =>
      onChange({
        fields: assignField(fields, columnIndex, field),
        formats: omit(formats, columnIndex),
      }),
    [fields, formats, onChange],
  );
  const changeFormat = (columnIndex, format) =>
    onChange({ formats: { ...formats, [columnIndex]: format } });

  const rowCountText = t('import.rowCount', { count: rowCount });
  const previewText =
    rowCount > records.length
      ? t('import.columns.truncated', { shownCount: records.length, rowCount })
      : rowCountText;
  const previewProps = { file, records, onFieldChange: changeField };

  const footer = (
    <>
      <FormatBar
        file={file}
        conversion={conversion}
        hasReceiptPrefix={hasReceiptPrefix}
        onFormatChange={changeFormat}
        onChange={onChange}
      />
      <StepButton
        variant="secondary"
        label={t('actions.back')}
        disabled={submitAction.isRunning}
        onPress={onBack}
      />
      <StepButton
        requiresNetwork
        label={
          needsReview
            ? t('import.columns.continue')
            : t('import.submit', { count: rows?.length ?? rowCount })
        }
        disabled={!isPending && !rows?.length}
        isLoading={isPending || submitAction.isRunning}
        onPress={needsReview ? onReview : submitAction.run}
      />
    </>
  );

  return (
    <StepCard
      step="columns"
      title={file.name}
      details={[
        t(`import.kinds.${file.kind}`),
        file.store.name,
        isWide ? previewText : rowCountText,
      ]}
      footer={footer}
    >
      <QueryList
        nestedScrollEnabled
        data={isWide ? [] : fields.map(field => ({ field }))}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item, index }) => (
          <ColumnRow {...previewProps} columnIndex={index} field={item.field} />
        )}
        ListHeaderComponent={
          <MappingNotes
            file={file}
            fields={fields}
            conversion={conversion}
            onFormatChange={changeFormat}
          />
        }
        ListFooterComponent={
          <>
            {!isWide && (
              <CardSection>
                <CardHeader
                  title={t('import.columns.preview')}
                  subtitle={previewText}
                />
              </CardSection>
            )}
            <PreviewTable {...previewProps} fields={fields} />
          </>
        }
      />
    </StepCard>
  );
}
