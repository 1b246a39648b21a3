import { useTranslation } from 'react-i18next';
import { StoreLoader } from '@/common';
import HeatMapPage from './HeatMapPage';

/** Shows the store `params.storeId`, optionally from `from` to `to` with `areaId` selected. */
export default function HeatMap({ route: { params } }) {
  const { t } = useTranslation();
  const { storeId, areaId, from, to, preset = 'last7Days' } = params;
  return (
    <StoreLoader storeId={storeId} title={t('heatMap.title')}>
      {store => (
        <HeatMapPage
          store={store}
          areaId={areaId}
          selectedRange={from ? { from, to } : { preset }}
        />
      )}
    </StoreLoader>
  );
}
