import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/ServicesContext';
import Field from './Field';
import FieldButton from './FieldButton';

const ICONS_BY_MODE = { date: 'calendar-range-outline', time: 'clock-outline' };

/** Opens the platform's picker. `value` is `YYYY-MM-DD` in mode `date` and `HH:mm` in mode `time`. */
export default function DateTimeField({
  mode = 'date',
  value,
  maxDate,
  onChange,
  ...fieldProps
}) {
  const { label, error } = fieldProps;
  const { DateTimePicker } = useServices();
  const { isPhone } = useBreakpoint();
  const format = useFormat();
  const picker = useDisclosure();
  const text =
    mode === 'date'
      ? format.date(value, isPhone ? 'medium' : 'long')
      : format.clockTime(value);

  return (
    <Field {...fieldProps}>
      <FieldButton
        label={label}
        text={text}
        icon={ICONS_BY_MODE[mode]}
        isInvalid={Boolean(error)}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={value}
          maxDate={maxDate}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </Field>
  );
}
