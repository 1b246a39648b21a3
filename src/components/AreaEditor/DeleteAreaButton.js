import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@/common';
import { useDisclosure } from '@/hooks/useDisclosure';
import styles from './styles';

export default function DeleteAreaButton({ name, disabled, onDelete }) {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  return (
    <>
      <Button
        variant="destructiveOutline"
        icon="trash-can-outline"
        label={t('actions.delete')}
        disabled={disabled}
        style={styles.deleteButton}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('areaEditor.deleteTitle', { name })}
          message={t('areaEditor.deleteMessage')}
          confirmLabel={t('areaEditor.delete')}
          onConfirm={onDelete}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
