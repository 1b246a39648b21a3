import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';
import { useDisclosure } from '@/hooks/useDisclosure';
import InputDialog from '../Dialog/InputDialog';
import Field from './Field';
import FieldButton from './FieldButton';
import styles from './styles';

/** Picks one of a few `options` (`{value, label}`, with string values) with the platform's picker. */
export default function SelectField({
  label,
  isLabelHidden,
  hint,
  error,
  options,
  value,
  onChange,
  style,
  boxStyle,
  ...buttonProps
}) {
  const dialog = useDisclosure();
  const text = options.find(option => option.value === value)?.label;
  const items = options.map(option => (
    <Picker.Item key={option.value} value={option.value} label={option.label} />
  ));
  const fieldButtonProps = {
    ...buttonProps,
    label,
    text,
    hasChevron: true,
    isInvalid: Boolean(error),
    style: boxStyle,
  };

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      style={style}
    >
      {Platform.OS === 'ios' ? (
        <FieldButton {...fieldButtonProps} onPress={dialog.open} />
      ) : (
        // This picker opens its own menu, so it lies invisibly over the styled box.
        <View>
          <FieldButton {...fieldButtonProps} aria-hidden disabled />
          <Picker
            accessibilityLabel={label}
            mode="dropdown"
            selectedValue={value}
            style={styles.invisiblePicker}
            onValueChange={newValue => onChange(newValue)}
          >
            {items}
          </Picker>
        </View>
      )}
      {dialog.isOpen && (
        <InputDialog
          title={label}
          value={value}
          renderInput={(draft, setDraft) => (
            <Picker
              accessibilityLabel={label}
              selectedValue={draft}
              itemStyle={styles.wheelItem}
              style={styles.wheel}
              onValueChange={newValue => setDraft(newValue)}
            >
              {items}
            </Picker>
          )}
          onChange={onChange}
          onClose={dialog.close}
        />
      )}
    </Field>
  );
}
