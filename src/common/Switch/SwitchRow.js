import Icon from '../Icon/Icon';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import Switch from './Switch';

/** A `Switch` with its visible label and a `hint`, for a form. */
export default function SwitchRow({ icon, label, hint, value, onChange }) {
  return (
    <Row gap="md">
      {icon && <Icon name={icon} color="textMuted" />}
      <Column fill>
        <Text weight="medium">{label}</Text>
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      </Column>
      <Switch label={label} value={value} onChange={onChange} />
    </Row>
  );
}
