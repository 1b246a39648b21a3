import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

export default function DiscardDialog({ onDiscard, ...dialogProps }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon="pencil-off-outline"
      title={t('feedback.discardTitle')}
      message={t('feedback.discardMessage')}
      confirmLabel={t('feedback.discard')}
      cancelLabel={t('feedback.keepEditing')}
      requiresNetwork={false}
      onConfirm={onDiscard}
      {...dialogProps}
    />
  );
}
