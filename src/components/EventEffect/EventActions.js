import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, IconButton, Row } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useDeleteEventMutation } from '@/store/events/eventsApi';
import styles from './styles';

export default function EventActions({ event, onEdit, onDelete }) {
  const { t } = useTranslation();
  const deleteDialog = useDisclosure();
  const [deleteEvent] = useDeleteEventMutation();

  const deletion = useAction(async () => {
    await deleteEvent({ id: event.id }).unwrap();
    deleteDialog.close();
    onDelete();
  });

  return (
    <Row>
      <Button
        requiresNetwork
        variant="secondary"
        icon="pencil-outline"
        label={t('actions.edit')}
        style={styles.editButton}
        onPress={onEdit}
      />
      <IconButton
        requiresNetwork
        variant="destructiveOutline"
        icon="trash-can-outline"
        label={t('events.delete')}
        onPress={deleteDialog.open}
      />

      {deleteDialog.isOpen && (
        <ConfirmDialog
          title={t('events.deleteTitle', { name: event.name })}
          message={t('events.deleteMessage')}
          confirmLabel={t('actions.delete')}
          isLoading={deletion.isRunning}
          onConfirm={deletion.run}
          onClose={deleteDialog.close}
        />
      )}
    </Row>
  );
}
