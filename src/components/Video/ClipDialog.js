import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateTimeField,
  FilterChip,
  FormDialog,
  FormField,
  Note,
  Row,
  Toolbar,
} from '@/common';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createClipSchema, getClipFormValues } from './clipFormValues';
import styles from './styles';

/** Edits a clip's `{camera, recordedAt}`. `file` is the picked document of a new clip. */
export default function ClipDialog({
  store,
  file,
  cameras,
  initialDetails,
  onSubmit,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useSchemaForm(
    createClipSchema(store.timeZone, initialDetails.recordedAt),
    getClipFormValues(initialDetails, store.timeZone),
  );
  const action = useAction(onSubmit, { form });
  const selectedCamera = useWatch({ control: form.control, name: 'camera' });

  return (
    <FormDialog {...dialogProps} form={form} action={action}>
      {file && (
        <Note
          isBoxed
          icon="file-video-outline"
        >{`${file.name} · ${format.fileSize(file.size)}`}</Note>
      )}
      <FormField
        form={form}
        name="camera"
        icon="cctv"
        returnKeyType="done"
        label={t('video.form.camera')}
        placeholder={t('video.form.cameraExample')}
      />
      {cameras.length > 0 && (
        <Toolbar>
          {cameras.map(camera => (
            <FilterChip
              key={camera}
              label={camera}
              isSelected={camera === selectedCamera}
              onPress={() =>
                form.setValue('camera', camera, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </Toolbar>
      )}
      <FormField
        form={form}
        name="date"
        as={DateTimeField}
        label={t('video.form.date')}
      />
      <Row gap="md" align="flex-start">
        <FormField
          form={form}
          name="time"
          as={DateTimeField}
          mode="time"
          label={t('video.form.time')}
          style={styles.timeField}
        />
        <FormField
          selectTextOnFocus
          form={form}
          name="seconds"
          label={t('video.form.seconds')}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={2}
          style={styles.fill}
        />
      </Row>
      <Note>{t('video.form.timeHint', { timeZone: store.timeZone })}</Note>
    </FormDialog>
  );
}
