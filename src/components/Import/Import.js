import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListSkeleton, QueryView } from '@/common';
import { ROUTES } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGetStoreDirectoryQuery } from '@/store/stores/storesApi';
import ManagePage from '../Manage/ManagePage';
import ImportWizard from './ImportWizard';
import WizardViewport from './StepCard/WizardViewport';

/** `params.storeId` preselects the store. */
export default function Import({ route: { params } }) {
  const { t } = useTranslation();
  const { openStoreScreen } = useAppNavigation();
  const query = useGetStoreDirectoryQuery();

  return (
    <ManagePage isScrollable={false} subtitle={t('import.subtitle')}>
      <QueryView fill query={query} skeleton={<ListSkeleton />}>
        {({ items: stores }) =>
          stores.length === 0 ? (
            <EmptyState
              illustration="stores"
              title={t('import.noStoresTitle')}
              message={t('import.noStoresMessage')}
            >
              <Button
                requiresNetwork
                icon="plus"
                label={t('stores.add')}
                onPress={() => openStoreScreen(ROUTES.storeSetup)}
              />
            </EmptyState>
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
