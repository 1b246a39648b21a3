import { useDisclosure } from '@/hooks/useDisclosure';
import OptionDialog from '../OptionDialog/OptionDialog';
import Field from './Field';
import FieldButton from './FieldButton';

/** Picks one of many `options` in an `OptionDialog`. */
export default function SearchableSelectField({
  label,
  isLabelHidden,
  hint,
  error,
  options,
  value,
  onChange,
  style,
  ...buttonProps
}) {
  const dialog = useDisclosure();
  const text = options.find(option => option.value === value)?.label;
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      style={style}
    >
      <FieldButton
        {...buttonProps}
        hasChevron
        label={label}
        text={text}
        isInvalid={Boolean(error)}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <OptionDialog
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={dialog.close}
        />
      )}
    </Field>
  );
}
