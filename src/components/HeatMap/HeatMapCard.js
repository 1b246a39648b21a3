import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card, CardHeader, CardSection, Column, Note } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import FloorPlanFrame from '../FloorPlan/FloorPlanFrame';
import FloorPlanUpload from '../FloorPlan/FloorPlanUpload';
import NoFloorPlan from '../FloorPlan/NoFloorPlan';
import { useFloorPlanUpload } from '../FloorPlan/useFloorPlanUpload';
import HeatOverlay from './HeatOverlay';
import LegendSection from './LegendSection';
import styles from './styles';

/** In a scrolling page, the rest of the window is for the header and the sheet. */
const MAX_PLAN_HEIGHT_FRACTION = 0.5;

export default function HeatMapCard({
  store,
  range,
  storeTotals,
  ranking,
  selectedId,
  onSelect,
}) {
  const { t } = useTranslation();
  const { isPhone, isWide } = useBreakpoint();
  const { height: windowHeight } = useWindowDimensions();
  const upload = useFloorPlanUpload(store.id);
  const { measure, areas } = ranking;

  if (!store.floorPlanFileId) {
    return (
      <Card style={styles.grow}>
        <NoFloorPlan upload={upload} />
        <FloorPlanUpload upload={upload} />
      </Card>
    );
  }

  const subtitle =
    measure === 'traffic' && storeTotals.traffic !== null
      ? t('heatMap.storeVisitors', { count: storeTotals.traffic })
      : t(`heatMap.measures.${measure}.description`);

  return (
    <Card isFlush style={isWide && styles.wideCard}>
      {!isPhone && (
        <CardSection>
          <CardHeader
            title={t(`heatMap.measures.${measure}.title`)}
            subtitle={subtitle}
          >
            {areas.length > 0 && (
              <Note icon="gesture-tap">{t('heatMap.tapHint')}</Note>
            )}
          </CardHeader>
        </CardSection>
      )}
      <Column fill={isWide} style={styles.planMargin}>
        <FloorPlanFrame
          store={store}
          maxHeight={
            isWide ? undefined : windowHeight * MAX_PLAN_HEIGHT_FRACTION
          }
        >
          {frame => (
            <HeatOverlay
              {...frame}
              areas={areas}
              selectedId={selectedId}
              hasNames={!isPhone}
              onSelect={onSelect}
            />
          )}
        </FloorPlanFrame>
      </Column>
      {ranking.hasValues && <LegendSection ranking={ranking} range={range} />}
    </Card>
  );
}
