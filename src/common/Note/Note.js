import { colors, tones } from '@/theme';
import Icon from '../Icon/Icon';
import { Row } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './styles';

const ICONS_BY_TONE = { positive: 'check-circle', negative: 'alert-circle' };

/** A short remark with an icon. `isBoxed` sets it on the tone's tint. */
export default function Note({
  children,
  tone = 'neutral',
  icon = ICONS_BY_TONE[tone] ?? 'information-outline',
  isBoxed,
  style,
}) {
  const { foreground, background } = tones[tone];
  return (
    <Row
      gap={6}
      align="flex-start"
      role={tone === 'negative' ? 'alert' : undefined}
      style={[
        isBoxed && [styles.box, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      <Icon name={icon} size={16} color={foreground} />
      <Text
        variant={isBoxed ? 'small' : 'caption'}
        weight={tone === 'neutral' ? 'regular' : 'medium'}
        color={foreground}
        style={styles.text}
      >
        {children}
      </Text>
    </Row>
  );
}
