import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/common';
import styles from './styles';

export default function DeleteAreaButton({ name, disabled, onDelete }) {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      icon="trash-can-outline"
      label={t('actions.delete')}
      disabled={disabled}
      style={styles.deleteButton}
      confirmation={{
        title: t('areaEditor.deleteTitle', { name }),
        message: t('areaEditor.deleteMessage'),
        confirmLabel: t('areaEditor.delete'),
      }}
      onConfirm={onDelete}
    />
  );
}
