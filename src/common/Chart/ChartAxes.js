import { spacing, typography } from '@/theme';
import Text from '../Text/Text';
import { estimateLabelWidth, getLabelIndexes } from './chartLayout';
import styles from './styles';

function AxisLabel({ isEmphasized, style, ...props }) {
  return (
    <Text
      variant="caption"
      color={isEmphasized ? 'text' : 'textMuted'}
      weight={isEmphasized ? 'semiBold' : 'regular'}
      allowFontScaling={false}
      {...props}
      style={[styles.axisLabel, style]}
    />
  );
}

export default function ChartAxes({
  layout,
  formatTick,
  getLabel,
  emphasizedIndex,
  minLabelSpacing,
}) {
  const { pointCount, ticks, left, height, getX, getY } = layout;
  const { lineHeight } = typography.caption;
  const lineCount = getLabel(0).split('\n').length;
  const labelWidth = estimateLabelWidth(
    [0, Math.floor(pointCount / 2), pointCount - 1].map(index =>
      getLabel(index),
    ),
  );

  return (
    <>
      {ticks.map(tick => (
        <AxisLabel
          key={`tick-${tick}`}
          align="right"
          style={{
            top: getY(tick) - lineHeight / 2,
            left: -spacing.sm,
            width: left,
          }}
        >
          {formatTick(tick)}
        </AxisLabel>
      ))}
      {getLabelIndexes(layout, Math.max(labelWidth, minLabelSpacing)).map(
        index => (
          <AxisLabel
            key={index}
            align="center"
            isEmphasized={index === emphasizedIndex}
            style={{
              top: height - lineCount * lineHeight,
              left: getX(index) - labelWidth * 0.75,
              width: labelWidth * 1.5,
            }}
          >
            {getLabel(index)}
          </AxisLabel>
        ),
      )}
    </>
  );
}
