import { useTranslation } from 'react-i18next';
import { ListSkeleton, QueryView } from '@/common';
import { useGetStoreDirectoryQuery } from '@/store/stores/storesApi';
import ManagePage from '../Manage/ManagePage';
import NoStores from '../StoreList/NoStores';
import ImportWizard from './ImportWizard';
import WizardViewport from './StepCard/WizardViewport';

/** `params.storeId` preselects the store. */
export default function Import({ route: { params } }) {
  const { t } = useTranslation();
  const query = useGetStoreDirectoryQuery();

  return (
    <ManagePage isScrollable={false} subtitle={t('import.subtitle')}>
      <QueryView fill query={query} skeleton={<ListSkeleton />}>
        {({ items: stores }) =>
          stores.length === 0 ? (
            <NoStores />
          ) : (
            <WizardViewport>
              <ImportWizard stores={stores} routeParams={params} />
            </WizardViewport>
          )
        }
      </QueryView>
    </ManagePage>
  );
}
