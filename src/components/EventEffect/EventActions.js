import { useTranslation } from 'react-i18next';
import { Button, ConfirmButton, Row } from '@/common';
import { useDeleteEventMutation } from '@/store/events/eventsApi';
import styles from './styles';

export default function EventActions({ event, onEdit, onDelete }) {
  const { t } = useTranslation();
  const [deleteEvent] = useDeleteEventMutation();

  async function removeEvent() {
    await deleteEvent({ id: event.id }).unwrap();
    onDelete();
  }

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
      <ConfirmButton
        isIconOnly
        icon="trash-can-outline"
        label={t('events.delete')}
        confirmation={{
          title: t('events.deleteTitle', { name: event.name }),
          message: t('events.deleteMessage'),
          confirmLabel: t('actions.delete'),
        }}
        onConfirm={removeEvent}
      />
    </Row>
  );
}
