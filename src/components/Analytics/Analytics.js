import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Page } from '@/common';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import { selectFilters } from '@/store/filters/filtersSlice';
import NoStores from '../StoreList/NoStores';
import PeakHours from './PeakHours/PeakHours';
import Ranking from './Ranking/Ranking';
import Trend from './Trend/Trend';
import Year from './Year/Year';

const COMPONENTS_BY_SEGMENT = {
  trend: Trend,
  year: Year,
  ranking: Ranking,
  peakHours: PeakHours,
};

export default function Analytics() {
  const { t } = useTranslation();
  const { storesQuery } = useStoreDirectory();
  const Segment = COMPONENTS_BY_SEGMENT[useSelector(selectFilters).segment];

  return storesQuery.data?.items.length === 0 ? (
    <Page query={storesQuery} title={t('tabs.analytics')}>
      <NoStores />
    </Page>
  ) : (
    <Segment />
  );
}
