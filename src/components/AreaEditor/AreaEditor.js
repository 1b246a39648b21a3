import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, QueryView, StoreLoader } from '@/common';
import { getVisibleData } from '@/store/api/getVisibleData';
import { useListAreasQuery } from '@/store/areas/areasApi';
import { sortRows } from '@/utils/sortRows';
import EditorPage from './EditorPage';

function AreaLoader({ store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListAreasQuery(
    { id: store.id },
    { refetchOnMountOrArgChange: true },
  );
  const items = getVisibleData(query)?.items;
  // The server's order puts "Aisle 10" before "Aisle 2".
  const storedAreas = useMemo(
    () => items && sortRows(items, area => area.name),
    [items],
  );
  return storedAreas ? (
    <EditorPage store={store} storedAreas={storedAreas} />
  ) : (
    <Page
      title={t('areaEditor.title')}
      subtitle={store.name}
      onBack={navigation.goBack}
    >
      <QueryView query={query} />
    </Page>
  );
}

/** Edits the areas of the store `params.storeId`. */
export default function AreaEditor({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <StoreLoader storeId={params.storeId} title={t('areaEditor.title')}>
      {store => <AreaLoader store={store} />}
    </StoreLoader>
  );
}
