import { useTranslation } from 'react-i18next';
import { Column, DeltaLabel, Row, Text } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

/** Also the width of the chart's value axis, which puts each column below its bars. */
export const ROW_TITLE_WIDTH = 72;
/** A longer figure does not fit a column, so all figures are then abbreviated. */
const MAX_FIGURE_LENGTH = 9;

function MonthRow({ title, points, renderCell, style }) {
  const format = useFormat();
  return (
    <Row role="row" gap={0} style={[styles.row, style]}>
      <Text
        role="rowheader"
        variant="caption"
        color="textMuted"
        style={{ width: ROW_TITLE_WIDTH }}
      >
        {title}
      </Text>
      {points.map(point => (
        <Column
          key={point.date}
          accessible
          fill
          role="cell"
          align="center"
          accessibilityHint={`${format.date(point.date, 'month')}, ${title}`}
        >
          {renderCell(point)}
        </Column>
      ))}
    </Row>
  );
}

/** The figures of `points` with a column for each month. */
export default function MonthColumns({
  points,
  metric,
  currency,
  currentTitle,
  comparisonTitle,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const isAbbreviated = points
    .flatMap(point => [point.value, point.comparison?.value])
    .some(
      value =>
        format.metric(value, metric, currency).length > MAX_FIGURE_LENGTH,
    );
  const formatFigure = isAbbreviated ? format.compactMetric : format.metric;

  return (
    <Column role="table">
      <MonthRow
        title={currentTitle}
        points={points}
        renderCell={point => (
          <Text variant="caption" weight="semiBold">
            {formatFigure(point.value, metric, currency)}
          </Text>
        )}
      />
      <MonthRow
        title={comparisonTitle}
        points={points}
        renderCell={point => (
          <Text variant="caption" color="textMuted">
            {formatFigure(point.comparison?.value, metric, currency)}
          </Text>
        )}
      />
      <MonthRow
        title={t('analytics.change')}
        points={points}
        style={styles.changeRow}
        renderCell={point => <DeltaLabel value={point.changePercent} />}
      />
    </Column>
  );
}
