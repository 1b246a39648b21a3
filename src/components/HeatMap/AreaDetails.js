import { useTranslation } from 'react-i18next';
import {
  Card,
  CardHeader,
  CardSection,
  Column,
  DetailPanel,
  IconButton,
  Kpi,
  Note,
  Row,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { getMetricChange } from '@/utils/metrics';
import styles from './styles';
import TipLink from './TipLink';

const AREA_METRICS = ['traffic', 'avgDwellSec', 'conversion'];

function AreaFigures({ area, cutoff }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap="sm">
      <Card isInset style={styles.figures}>
        <Row align="flex-start">
          {AREA_METRICS.map(metric => (
            <Kpi
              key={metric}
              metric={metric}
              variant="heading"
              value={area.totals[metric]}
              change={getMetricChange(metric, area)}
              style={
                metric === 'avgDwellSec' ? styles.dwellFigure : styles.fill
              }
            />
          ))}
        </Row>
      </Card>
      {cutoff && (
        <Note>
          {t(
            cutoff.time === '24:00'
              ? 'heatMap.comparedUpToDate'
              : 'heatMap.comparedUpToTime',
            {
              date: format.date(cutoff.date),
              time: format.clockTime(cutoff.time),
            },
          )}
        </Note>
      )}
      {area.incompleteDayCount > 0 && (
        <Note tone="warning">
          {t('heatMap.incompleteDays', { count: area.incompleteDayCount })}
        </Note>
      )}
    </Column>
  );
}

/**
 * The selected area's figures: with the list beside the plan on a wide window, else in a sheet
 * that is not modal, so that the next area can be tapped at once.
 */
export default function AreaDetails({
  storeId,
  area,
  heatMap,
  range,
  rankingList,
  onSheetLayout,
  onClose,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useBreakpoint();
  const comparison = t('comparison.versus', {
    value: format.dateRange({
      from: heatMap.comparisonFrom,
      to: heatMap.comparisonTo,
    }),
  });
  const header = {
    title: area.name,
    subtitle: `${t(`areas.types.${area.type}`)} · ${comparison}`,
  };
  const tipLink = <TipLink storeId={storeId} areaId={area.id} range={range} />;
  const figures = <AreaFigures area={area} cutoff={heatMap.cutoffs?.traffic} />;

  return isWide ? (
    <DetailPanel {...header} actions={tipLink} summary={figures}>
      {rankingList}
    </DetailPanel>
  ) : (
    <CardSection
      role="complementary"
      aria-label={area.name}
      aria-live="polite"
      style={styles.sheet}
      onLayout={onSheetLayout}
    >
      <Row>
        <Column fill>
          <CardHeader {...header} />
        </Column>
        {tipLink}
        <IconButton
          variant="plain"
          icon="close"
          label={t('actions.close')}
          onPress={onClose}
        />
      </Row>
      {figures}
    </CardSection>
  );
}
