import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, HeaderButton, Page, QueryView } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useToday } from '@/hooks/useToday';
import { getVisibleData } from '@/store/api/getVisibleData';
import { useGetHeatMapQuery } from '@/store/areas/areasApi';
import { resolveRange } from '@/utils/dateRanges';
import EditAreasButton from '../FloorPlan/EditAreasButton';
import AreaDetails from './AreaDetails';
import AreaRanking from './AreaRanking';
import HeatMapCard from './HeatMapCard';
import HeatMapToolbar from './HeatMapToolbar';
import MissingDataNotice from './MissingDataNotice';
import { useAreaRanking } from './useAreaRanking';

const INITIAL_OPTIONS = { metric: 'traffic', isDensity: false, areaType: null };

export default function HeatMapPage({ store, params }) {
  const { areaId, from, to, preset = 'last7Days' } = params;
  const selectedRange = from ? { from, to } : { preset };
  const options = { ...INITIAL_OPTIONS, ...params };
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useBreakpoint();
  const today = useToday([store]);
  const range = resolveRange(selectedRange, today);
  const [sheetSize, onSheetLayout] = useLayoutSize();
  const query = useGetHeatMapQuery({ id: store.id, ...range });
  const heatMap = getVisibleData(query);
  const ranking = useAreaRanking(
    heatMap?.areas,
    options.areaType,
    options.isDensity ? `${options.metric}Density` : options.metric,
  );
  // The permanent panel of a wide window starts with the top area.
  const selectedArea =
    ranking.areas.find(area => area.id === areaId) ??
    (isWide ? ranking.areas[0] : undefined);

  const selectArea = useCallback(
    id => navigation.setParams({ areaId: id }),
    [navigation],
  );
  const selectRange = newRange =>
    navigation.setParams({
      preset: newRange.preset,
      from: newRange.from,
      to: newRange.to,
    });

  const selectionProps = {
    ranking,
    selectedId: selectedArea?.id,
    onSelect: selectArea,
  };
  const rankingList = <AreaRanking {...selectionProps} />;

  return (
    <Page
      query={query}
      title={t('heatMap.title')}
      subtitle={
        heatMap
          ? `${store.name} · ${t('areas.count', { count: heatMap.areas.length })}`
          : store.name
      }
      actions={<EditAreasButton as={HeaderButton} storeId={store.id} />}
      toolbar={
        <HeatMapToolbar
          range={selectedRange}
          today={today}
          options={options}
          onChangeRange={selectRange}
          onChangeOptions={navigation.setParams}
        />
      }
      panel={
        selectedArea && (
          <AreaDetails
            storeId={store.id}
            area={selectedArea}
            heatMap={heatMap}
            range={range}
            rankingList={rankingList}
            onSheetLayout={onSheetLayout}
            onClose={() => selectArea(undefined)}
          />
        )
      }
      onBack={navigation.goBack}
    >
      <QueryView query={query}>
        {() => (
          <>
            {!ranking.hasValues && (
              <MissingDataNotice
                store={store}
                heatMap={heatMap}
                ranking={ranking}
                onChangeRange={selectRange}
                onResetOptions={() => navigation.setParams(INITIAL_OPTIONS)}
              />
            )}
            <HeatMapCard
              {...selectionProps}
              store={store}
              range={range}
              storeTotals={heatMap.storeTotals}
            />
            {!isWide && ranking.areas.length > 0 && <Card>{rankingList}</Card>}
            {!isWide && selectedArea && (
              <View style={{ height: sheetSize?.height }} />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
