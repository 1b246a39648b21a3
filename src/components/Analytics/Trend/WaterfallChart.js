import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, DeltaLabel, Icon, Row, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/theme';
import { METRIC_ICONS } from '@/utils/metrics';
import styles from './styles';

/** Below this window width, at normal text size, a step takes several lines. */
const MIN_SINGLE_LINE_WIDTH = 1170;
const COLORS_BY_SIGN = { 1: 'positive', 0: 'textMuted', '-1': 'negative' };

function WaterfallStep({ step, currency, getPercent }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useBreakpoint();
  const isSingleLine = width >= MIN_SINGLE_LINE_WIDTH;
  const { key, value, comparisonValue, change, amount, start } = step;
  const isTotal = key === 'sales';
  const color = isTotal ? 'text' : COLORS_BY_SIGN[Math.sign(amount)];
  const left = getPercent(Math.min(start, start + amount));
  const right = getPercent(Math.max(start, start + amount));

  const title = (
    <Row style={isSingleLine && change ? styles.titleColumn : styles.fill}>
      <Icon
        name={METRIC_ICONS[key] ?? 'eye-off-outline'}
        size={18}
        color="textMuted"
      />
      <Text
        variant="small"
        weight={isTotal ? 'semiBold' : 'medium'}
        style={styles.shrinking}
      >
        {t(change ? `metrics.${key}` : 'drivers.other')}
      </Text>
    </Row>
  );
  const figures = change && (
    <Row wrap={!isSingleLine} style={isSingleLine && styles.fill}>
      <Text
        variant="caption"
        color="textMuted"
        align={isSingleLine ? 'center' : undefined}
        style={isSingleLine && styles.fill}
      >
        {`${format.metric(comparisonValue, key, currency)} → `}
        <Text variant="caption" weight="medium">
          {format.metric(value, key, currency)}
        </Text>
      </Text>
      <View style={isSingleLine && styles.changeColumn}>
        <DeltaLabel {...change} />
      </View>
    </Row>
  );
  const bar = (
    <View style={isSingleLine ? styles.barColumn : styles.barLine}>
      <View style={[styles.zeroLine, { left: `${getPercent(0)}%` }]} />
      <View
        style={[
          styles.bar,
          {
            left: `${left}%`,
            width: `${right - left}%`,
            backgroundColor: colors[color],
          },
        ]}
      />
    </View>
  );
  const amountText = (
    <Text
      variant="small"
      weight="semiBold"
      color={color}
      align="right"
      style={isSingleLine && styles.amountColumn}
    >
      {format.signed(amount, magnitude => format.money(magnitude, currency))}
    </Text>
  );

  const style = [styles.step, isTotal && styles.totalStep];
  return isSingleLine ? (
    <Row accessible style={style}>
      <Row style={styles.labelColumns}>
        {title}
        {figures}
      </Row>
      {bar}
      {amountText}
    </Row>
  ) : (
    <Column accessible gap={6} style={style}>
      <Row>
        {title}
        {amountText}
      </Row>
      {bar}
      {figures}
    </Column>
  );
}

/** Draws the result of `listSalesSteps`: each bar starts where the one above it ends. */
export default function WaterfallChart({ steps, currency }) {
  const { isWide } = useBreakpoint();
  const ends = steps.map(({ start, amount }) => start + amount);
  const getPercent = scaleLinear(
    [Math.min(0, ...ends), Math.max(0, ...ends)],
    [0, 100],
  );
  return (
    <Column fill={isWide} style={styles.waterfall}>
      {steps.map(step => (
        <WaterfallStep
          key={step.key}
          step={step}
          currency={currency}
          getPercent={getPercent}
        />
      ))}
    </Column>
  );
}
