import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors } from '@/theme';
import ChartAxes from './ChartAxes';
import ChartCursor from './ChartCursor';
import { createChartLayout } from './chartLayout';
import styles from './styles';

/**
 * The axes, grid and touch handling that the charts share. It grows to fill its parent.
 *
 * `summary` describes the chart to a screen reader. `formatTick(value)` and `getLabel(index)`
 * label the axes. The render functions receive the layout of `createChartLayout`:
 * `renderMarks(layout)` returns SVG; `renderUnderlay(layout)`, `renderOverlay(layout)` and
 * `renderCursor(layout, index)` return views; `renderTooltip(index)` returns a `ChartTooltip`.
 */
export default function ChartFrame({
  summary,
  pointCount,
  maxValue,
  formatTick,
  getLabel,
  emphasizedIndex,
  minLabelSpacing = 0,
  minHeight = 180,
  axisHeight = 26,
  axisWidth,
  renderMarks,
  renderUnderlay,
  renderOverlay,
  renderCursor,
  renderTooltip,
}) {
  const [size, onLayout] = useLayoutSize();
  const layout =
    size &&
    createChartLayout({
      ...size,
      pointCount,
      maxValue,
      formatTick,
      axisHeight,
      axisWidth,
    });

  return (
    <View style={[styles.frame, { minHeight }]} onLayout={onLayout}>
      {layout && renderUnderlay?.(layout)}
      <View
        accessible
        role="img"
        aria-label={summary}
        style={StyleSheet.absoluteFill}
      >
        {layout && pointCount > 0 && (
          <>
            <Svg width={layout.width} height={layout.height}>
              {layout.ticks.map(tick => (
                <Line
                  key={tick}
                  x1={layout.left}
                  x2={layout.width}
                  y1={layout.getY(tick)}
                  y2={layout.getY(tick)}
                  stroke={tick === 0 ? colors.buttonBorder : colors.gridLine}
                />
              ))}
              {renderMarks(layout)}
            </Svg>
            <ChartAxes
              layout={layout}
              formatTick={formatTick}
              getLabel={getLabel}
              emphasizedIndex={emphasizedIndex}
              minLabelSpacing={minLabelSpacing}
            />
            <ChartCursor
              key={pointCount}
              layout={layout}
              renderCursor={renderCursor}
              renderTooltip={renderTooltip}
            />
          </>
        )}
      </View>
      {layout && renderOverlay?.(layout)}
    </View>
  );
}
