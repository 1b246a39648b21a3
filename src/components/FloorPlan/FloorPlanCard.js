import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, CardHeader, Note, Row } from '@/common';
import { useListAreasQuery } from '@/store/areas/areasApi';
import EditAreasButton from './EditAreasButton';
import FloorPlanFrame from './FloorPlanFrame';
import FloorPlanUpload, { ReplaceButton } from './FloorPlanUpload';
import NoFloorPlan from './NoFloorPlan';
import styles from './styles';

const MAX_PLAN_HEIGHT = 286;

function SavedStoreCard({ store, upload }) {
  const { t } = useTranslation();
  const areaCount = useListAreasQuery({ id: store.id }).data?.items.length;
  const hasPlan = Boolean(store.floorPlanFileId);

  return (
    <Card style={styles.card}>
      <CardHeader
        title={t('floorPlan.title')}
        subtitle={
          hasPlan &&
          t('floorPlan.size', {
            width: store.floorPlanWidth,
            height: store.floorPlanHeight,
          })
        }
      >
        {areaCount > 0 && (
          <Badge label={t('areas.count', { count: areaCount })} />
        )}
      </CardHeader>
      {hasPlan ? (
        <FloorPlanFrame store={store} maxHeight={MAX_PLAN_HEIGHT}>
          {({ image, planBox }) => (
            <View style={[styles.plan, planBox]}>{image}</View>
          )}
        </FloorPlanFrame>
      ) : (
        <NoFloorPlan upload={upload} />
      )}
      <FloorPlanUpload upload={upload} />
      {!upload.replacePrompt.isOpen && (
        <Row wrap gap="md">
          {hasPlan && (
            <ReplaceButton upload={upload} style={styles.cardButton} />
          )}
          <EditAreasButton storeId={store.id} style={styles.cardButton} />
        </Row>
      )}
    </Card>
  );
}

/** Store setup's card. `store` is undefined until the store has been created. */
export default function FloorPlanCard({ store, upload }) {
  const { t } = useTranslation();
  return store ? (
    <SavedStoreCard store={store} upload={upload} />
  ) : (
    <Card>
      <CardHeader title={t('floorPlan.title')} />
      <Note>{t('floorPlan.saveStoreFirst')}</Note>
    </Card>
  );
}
