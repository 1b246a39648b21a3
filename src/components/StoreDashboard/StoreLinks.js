import { ImportButton, Row } from '@/common';

/** The buttons that lead from a store's dashboard to its other screens. */
export default function StoreLinks({ store }) {
  return (
    <Row wrap>
      <ImportButton storeId={store.id} />
    </Row>
  );
}
