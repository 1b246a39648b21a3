import { View } from 'react-native';
import { spacing } from '@/theme';
import styles from './styles';

/** A vertical stack. `gap` is a key of `spacing` or a number; `fill` takes the remaining space. */
export function Column({ gap, align, fill, style, ...props }) {
  return (
    <View
      {...props}
      style={[
        { gap: spacing[gap] ?? gap, alignItems: align },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

/** A horizontal stack, centred vertically unless `align` says otherwise. */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  style,
  ...props
}) {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[
        styles.row,
        { justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

/** Pushes its siblings apart. */
export function Spacer() {
  return <View style={styles.fill} />;
}

export function Divider({ isVertical }) {
  return <View style={isVertical ? styles.verticalDivider : styles.divider} />;
}
