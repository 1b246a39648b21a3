import { Pressable } from 'react-native';
import styles from './styles';

/** A `Pressable` with the app's pressed state and the button role. */
export default function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}
