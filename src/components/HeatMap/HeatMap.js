import { useTranslation } from 'react-i18next';
import { StoreLoader } from '@/common';
import HeatMapPage from './HeatMapPage';

/**
 * Shows the store `params.storeId`, optionally from `from` to `to` with `areaId` selected. The
 * toolbar's choices are also kept in `params`, so a link resets a filter that would hide its area.
 */
export default function HeatMap({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <StoreLoader storeId={params.storeId} title={t('heatMap.title')}>
      {store => <HeatMapPage store={store} params={params} />}
    </StoreLoader>
  );
}
