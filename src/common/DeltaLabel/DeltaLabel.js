import isNil from 'lodash/isNil';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { colors, tones, typography } from '@/theme';
import Icon from '../Icon/Icon';
import { Row } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './styles';

const APPEARANCES_BY_SIGN = {
  1: { icon: 'arrow-up', tone: tones.positive, colorOnNavy: 'onNavyPositive' },
  0: { icon: 'arrow-right', tone: tones.neutral, colorOnNavy: 'onNavyMuted' },
  '-1': {
    icon: 'arrow-down',
    tone: tones.negative,
    colorOnNavy: 'onNavyNegative',
  },
};

/** A change with its arrow, sign and colour, or "n/a". `unit` is `percent` or `points`. */
export default function DeltaLabel({
  value,
  unit = 'percent',
  variant = 'caption',
  isOnNavy,
  isPill,
  ...textProps
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, colorOnNavy } =
    APPEARANCES_BY_SIGN[Math.sign(value ?? 0)];
  const color = isOnNavy ? colorOnNavy : tone.foreground;

  if (isNil(value)) {
    return (
      <Text variant={variant} color={color} {...textProps}>
        {t('comparison.notAvailable')}
      </Text>
    );
  }
  return (
    <Row
      gap="xxs"
      style={
        isPill && [styles.pill, { backgroundColor: colors[tone.background] }]
      }
    >
      <Icon name={icon} size={typography[variant].fontSize + 1} color={color} />
      <Text
        variant={variant}
        weight="semiBold"
        color={color}
        numberOfLines={1}
        {...textProps}
      >
        {format.signed(value, format[unit])}
      </Text>
    </Row>
  );
}
