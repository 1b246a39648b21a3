import { useTranslation } from 'react-i18next';
import { useCsvExport } from '@/hooks/useCsvExport';
import HeaderButton from '../Page/HeaderButton';

/** Shares the `{fileName, rows}` that `getFile()` returns. It also takes `Button`'s props. */
export default function ExportButton({ getFile, ...buttonProps }) {
  const { t } = useTranslation();
  const csvExport = useCsvExport();
  return (
    <HeaderButton
      variant="secondary"
      icon="tray-arrow-down"
      label={t('actions.exportCsv')}
      {...buttonProps}
      isLoading={csvExport.isRunning}
      onPress={() => csvExport.run(getFile())}
    />
  );
}
