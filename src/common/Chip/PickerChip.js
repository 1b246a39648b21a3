import { useDisclosure } from '@/hooks/useDisclosure';
import Icon from '../Icon/Icon';
import OptionDialog from '../OptionDialog/OptionDialog';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './styles';

/** A chip that shows the current value, `label`, of the setting `title`. */
export function ChipButton({ title, label, icon, style, onPress }) {
  return (
    <Touchable
      aria-label={`${title}: ${label}`}
      style={[styles.chip, styles.pickerChip, style]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={18} color="textMuted" />}
      <Text
        variant="small"
        weight="medium"
        numberOfLines={1}
        style={styles.pickerLabel}
      >
        {label}
      </Text>
      <Icon name="chevron-down" size={18} color="textMuted" />
    </Touchable>
  );
}

/** A chip that opens an `OptionDialog`. `label` defaults to the selected option's. */
export default function PickerChip({ label, icon, style, ...dialogProps }) {
  const { title, options, value } = dialogProps;
  const dialog = useDisclosure();
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <ChipButton
        title={title}
        label={label ?? selectedOption?.label ?? title}
        icon={icon}
        style={style}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <OptionDialog {...dialogProps} onClose={dialog.close} />
      )}
    </>
  );
}
