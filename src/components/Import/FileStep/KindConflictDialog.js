import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/common';

/** Asks whether to continue with `file`, of the selected kind, or with `detectedFile`. */
export default function KindConflictDialog({ file, detectedFile, onChoose }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="file-delimited-outline"
      tone="primary"
      requiresNetwork={false}
      title={t(`import.kindConflict.titles.${detectedFile.kind}`)}
      message={t('import.kindConflict.message', { fileName: file.name })}
      confirmLabel={t(`import.kinds.${detectedFile.kind}`)}
      cancelLabel={t(`import.kinds.${file.kind}`)}
      onConfirm={() => onChoose(detectedFile)}
      onClose={() => onChoose(file)}
    />
  );
}
