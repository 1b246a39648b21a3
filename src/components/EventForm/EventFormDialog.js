import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormDialog,
  FormField,
  Row,
  SelectField,
  StoreChecklist,
} from '@/common';
import { useAction } from '@/hooks/useAction';
import { useEntityForm } from '@/hooks/useSchemaForm';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import {
  useCreateEventMutation,
  useUpdateEventMutation,
} from '@/store/events/eventsApi';
import { listEventTypeOptions } from '@/utils/events';
import {
  convertToEventInput,
  convertToFormValues,
  createDefaultValues,
  eventSchema,
} from './eventFormValues';
import PeriodFields from './PeriodFields';
import styles from './styles';

/** Edits `event`, or creates one without it. `onSave` receives the saved event. */
export default function EventFormDialog({ event, onSave, onClose }) {
  const { t } = useTranslation();
  const { stores } = useStoreDirectory();
  const [defaultValues] = useState(() =>
    createDefaultValues(stores, Date.now()),
  );
  const form = useEntityForm(
    eventSchema,
    event ? convertToFormValues(event, stores) : defaultValues,
  );
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();

  const save = useAction(
    async (values, idempotencyKey) => {
      const input = convertToEventInput(values, stores, event);
      const savedEvent = await (
        event
          ? updateEvent({ ...input, id: event.id })
          : createEvent({ ...input, idempotencyKey })
      ).unwrap();
      onClose();
      onSave?.(savedEvent);
    },
    { form },
  );

  return (
    <FormDialog
      form={form}
      action={save}
      width={720}
      title={t(event ? 'events.edit' : 'events.add')}
      submitLabel={t('actions.save')}
      onClose={onClose}
    >
      <Row wrap gap="lg" align="flex-start">
        <FormField
          form={form}
          name="name"
          style={styles.half}
          label={t('events.form.name')}
          returnKeyType="done"
        />
        <FormField
          form={form}
          name="type"
          as={SelectField}
          label={t('events.type')}
          options={listEventTypeOptions(t)}
          style={styles.half}
        />
      </Row>
      <FormField
        form={form}
        name="storeIds"
        as={StoreChecklist}
        label={t('storePicker.title')}
      />
      <PeriodFields form={form} stores={stores} />
    </FormDialog>
  );
}
