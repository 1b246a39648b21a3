import { useTranslation } from 'react-i18next';
import { Button, Dialog, SwitchRow } from '@/common';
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
        <SwitchRow
          hint={t('import.options.prefixHint')}
          label={t('import.options.prefix')}
          value={hasReceiptPrefix}
          onChange={value => onChange({ hasReceiptPrefix: value })}
        />
      )}
    </Dialog>
  );
}
