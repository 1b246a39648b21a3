import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/common';

/** Says what a new time zone or currency does to the store's existing data. */
export default function CorrectionDialog({
  store,
  values: { timeZone, currency },
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const paragraphs = [
    currency !== store.currency &&
      t('storeSetup.currencyChange', { from: store.currency, to: currency }),
    timeZone !== store.timeZone && t('storeSetup.timeZoneChange', { timeZone }),
  ];
  return (
    <ConfirmDialog
      icon="swap-horizontal"
      tone="warning"
      title={t('storeSetup.correctionTitle')}
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={t('actions.saveChanges')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
