import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Card, CardHeader, ImportButton, Row } from '@/common';
import { selectIsAdmin } from '@/store/session/sessionSlice';
import { addToDate } from '@/utils/dates';
import EditAreasButton from '../FloorPlan/EditAreasButton';
import styles from './styles';

function Notice({ title, message, children }) {
  return (
    <Card>
      <CardHeader title={title} subtitle={message}>
        <Row wrap style={styles.shrink}>
          {children}
        </Row>
      </CardHeader>
    </Card>
  );
}

/** Says why no area has a colour, and offers the next step. */
export default function MissingDataNotice({
  store,
  heatMap: { areas, latestDataDate },
  ranking,
  onChangeRange,
  onResetOptions,
}) {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);

  if (areas.length === 0) {
    // Without a plan, the next step is the upload that the plan's card offers.
    return store.floorPlanFileId ? (
      <Notice
        title={t('areas.none')}
        message={t(isAdmin ? 'areas.drawHint' : 'areas.askAdmin')}
      >
        <EditAreasButton
          storeId={store.id}
          variant="primary"
          label={t('areas.draw')}
        />
      </Notice>
    ) : null;
  }
  if (ranking.areas.length === 0) {
    return (
      <Notice title={t('heatMap.noAreasOfType')}>
        <Button label={t('heatMap.showAllTypes')} onPress={onResetOptions} />
      </Notice>
    );
  }
  if (ranking.areas.some(area => area.totals.traffic !== null)) {
    return (
      <Notice
        title={t('heatMap.noDwell')}
        message={t('heatMap.noDwellMessage')}
      >
        <Button label={t('heatMap.showTraffic')} onPress={onResetOptions} />
      </Notice>
    );
  }
  return (
    <Notice title={t('feedback.noData')} message={t('heatMap.noDataMessage')}>
      {latestDataDate && (
        <Button
          icon="calendar-arrow-left"
          label={t('heatMap.showLatest')}
          onPress={() =>
            onChangeRange({
              from: addToDate(latestDataDate, -6),
              to: latestDataDate,
            })
          }
        />
      )}
      <ImportButton storeId={store.id} />
    </Notice>
  );
}
