import { useTranslation } from 'react-i18next';
import { Button, Column, Dialog, Row, Switch, Text } from '@/common';
import FormatSelect from './FormatSelect';

export default function OptionsDialog({
  file,
  conversion,
  hasReceiptPrefix,
  onFormatChange,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('import.options.title')}
      footer={<Button label={t('actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {conversion.detections.map(detection => (
        <FormatSelect
          key={detection.columnIndex}
          table={file.table}
          detection={detection}
          formats={conversion.formats}
          onChange={onFormatChange}
        />
      ))}
      {file.kind === 'pos' && (
        <Row gap="md">
          <Column fill>
            <Text weight="medium">{t('import.options.prefix')}</Text>
            <Text variant="caption" color="textMuted">
              {t('import.options.prefixHint')}
            </Text>
          </Column>
          <Switch
            label={t('import.options.prefix')}
            value={hasReceiptPrefix}
            onChange={value => onChange({ hasReceiptPrefix: value })}
          />
        </Row>
      )}
    </Dialog>
  );
}
