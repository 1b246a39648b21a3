import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField, Field, Note, Row, SelectField } from '@/common';
import { resolveTimeZone } from './eventFormValues';
import styles from './styles';

function WallClockField({ name, value, error, onChange }) {
  const { t } = useTranslation();
  return (
    <Field isLabelHidden error={error} style={styles.half}>
      <Row align="flex-end">
        {['date', 'time'].map(mode => (
          <DateTimeField
            key={mode}
            mode={mode}
            label={t(`events.form.${name}.${mode}`)}
            value={value[mode]}
            style={styles[mode]}
            onChange={part => onChange({ ...value, [mode]: part })}
          />
        ))}
      </Row>
    </Field>
  );
}

export default function PeriodFields({ form: { control }, stores }) {
  const { t } = useTranslation();
  const start = useController({ control, name: 'start' });
  const end = useController({ control, name: 'end' });
  const zone = useController({ control, name: 'timeZone' }).field;
  const storeIds = useWatch({ control, name: 'storeIds' });
  const { timeZone, timeZones } = resolveTimeZone(
    { storeIds, timeZone: zone.value },
    stores,
  );

  /** Moves the end's date along when the start passes it. Setting the end also revalidates it. */
  function changeStart(newStart) {
    const { date, time } = end.field.value;
    start.field.onChange(newStart);
    end.field.onChange({
      date: newStart.date > date ? newStart.date : date,
      time,
    });
  }

  return (
    <>
      {timeZones.length > 1 ? (
        <SelectField
          label={t('events.form.timeZone')}
          hint={t('events.form.timeZoneChoice')}
          options={timeZones.map(name => ({ value: name, label: name }))}
          value={timeZone}
          onChange={zone.onChange}
        />
      ) : (
        <Note icon="earth">{t('events.form.timeZoneNote', { timeZone })}</Note>
      )}
      <Row wrap gap="lg" align="flex-start">
        <WallClockField
          name="start"
          value={start.field.value}
          error={start.fieldState.error?.message}
          onChange={changeStart}
        />
        <WallClockField
          name="end"
          value={end.field.value}
          error={end.fieldState.error?.message}
          onChange={end.field.onChange}
        />
      </Row>
    </>
  );
}
