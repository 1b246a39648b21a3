import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import Page from '../Page/Page';
import QueryError from '../QueryView/QueryError';
import QueryView from '../QueryView/QueryView';
import { ChartSkeleton } from '../Skeleton/Skeleton';

/** Renders `children(store)`, or a page called `title` while the store is loading or missing. */
export default function StoreLoader({ storeId, title, children }) {
  const navigation = useNavigation();
  const { stores, storesQuery } = useStoreDirectory();
  const store = stores.find(({ id }) => id === storeId);

  if (store) {
    // The key resets the screen's state when a link opens it for another store.
    return <Fragment key={store.id}>{children(store)}</Fragment>;
  }
  return (
    <Page title={title} query={storesQuery} onBack={navigation.goBack}>
      <QueryView query={storesQuery}>
        {() =>
          storesQuery.isFetching ? (
            <ChartSkeleton />
          ) : (
            <QueryError error={{ code: 'notFound' }} />
          )
        }
      </QueryView>
    </Page>
  );
}
