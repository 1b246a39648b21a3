import isNil from 'lodash/isNil';
import { useTranslation } from 'react-i18next';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@/theme';
import { METRIC_ICONS } from '@/utils/metrics';
import DeltaLabel from '../DeltaLabel/DeltaLabel';
import Icon from '../Icon/Icon';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import FittedValue from './FittedValue';
import styles from './styles';

/** A metric's label, value, `change` (`{value, unit}`) and `priorValue`, without a frame. */
export default function Kpi({
  metric,
  value,
  currency,
  change,
  priorValue,
  valueText,
  variant = 'value',
  hasIcon,
  isOnNavy,
  isSelected,
  style,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const maxFontScale = useBreakpoint().isPhone
    ? MAX_COMPACT_FONT_SCALE
    : MAX_FONT_SCALE;
  const mutedColor = isOnNavy ? 'onNavyMuted' : 'textMuted';
  const labelColor = isSelected ? 'primary' : mutedColor;

  return (
    <Column gap="xxs" testID={`kpi-${metric}`} style={style}>
      <Row gap={6}>
        {hasIcon && (
          <Icon name={METRIC_ICONS[metric]} size={16} color={labelColor} />
        )}
        <Text
          variant="caption"
          weight={hasIcon ? 'medium' : 'regular'}
          color={labelColor}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {t(`metrics.${metric}`)}
        </Text>
      </Row>
      <FittedValue variant={variant} color={isOnNavy ? 'onNavy' : 'text'}>
        {valueText ?? format.metric(value, metric, currency)}
      </FittedValue>
      {change && (
        <Row wrap style={styles.comparison}>
          <DeltaLabel
            {...change}
            isOnNavy={isOnNavy}
            maxFontSizeMultiplier={maxFontScale}
          />
          {!isNil(priorValue) && (
            <Text variant="caption" color={mutedColor}>
              {t('comparison.versus', {
                value: format.metric(priorValue, metric, currency),
              })}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}
