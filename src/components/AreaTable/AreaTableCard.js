import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Badge,
  Card,
  CardHeader,
  CardSection,
  DataTable,
  Divider,
  EmptyState,
  ExportButton,
  Note,
  PickerChip,
  Row,
  Spacer,
  TextLink,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { ROUTES } from '@/navigation/routes';
import { selectIsAdmin } from '@/store/session/sessionSlice';
import EditAreasButton from '../FloorPlan/EditAreasButton';
import { buildAreaFile } from './buildAreaFile';
import styles from './styles';
import { useAreaColumns } from './useAreaColumns';

const COLLAPSED_ROW_COUNT = 7;
/** A longer table scrolls inside the card, so that it does not stretch the chart beside it. */
const MAX_EXPANDED_ROW_COUNT = 15;
const LIST_PROPS = { nestedScrollEnabled: true };
const INITIAL_SORT = { key: 'traffic', isDescending: true };
const LOW_CONVERSION_GAP_POINTS = 5;
/** A narrower card shows one of the middle columns, which the user picks. */
const MIN_WIDTH_FOR_ALL_COLUMNS = 500;

function NoAreasCard({ storeId }) {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const isAdmin = useSelector(selectIsAdmin);
  return (
    <Card fill={isWide}>
      <CardHeader title={t('areaTable.title')} />
      <EmptyState
        isBare
        icon="floor-plan"
        title={t('areas.none')}
        message={t(isAdmin ? 'areas.drawHint' : 'areas.askAdmin')}
      >
        {isAdmin && (
          <EditAreasButton storeId={storeId} label={t('areas.draw')} />
        )}
      </EmptyState>
    </Card>
  );
}

/** The dashboard's area conversion table. A row opens its area in the heat map. */
export default function AreaTableCard({ store, dashboard }) {
  const { areas, date, totals } = dashboard;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { isPhone, isWide } = useBreakpoint();
  const { fontScale } = useWindowDimensions();
  const [cardSize, onLayout] = useLayoutSize();
  const [isExpanded, setIsExpanded] = useState(false);
  const [middleKey, setMiddleKey] = useState(INITIAL_SORT.key);

  // Without tagged receipts every area converts 0%, which says nothing about it.
  const hasTaggedReceipts = areas.some(area => area.totals.transactions > 0);
  const hasLowConversion = area =>
    hasTaggedReceipts && area.conversionGapPoints < -LOW_CONVERSION_GAP_POINTS;
  const { nameColumn, middleColumns, conversionColumn } = useAreaColumns(
    areas,
    hasLowConversion,
  );

  if (areas.length === 0) {
    return <NoAreasCard storeId={store.id} />;
  }

  const isNarrow = cardSize
    ? cardSize.width / fontScale < MIN_WIDTH_FOR_ALL_COLUMNS
    : isPhone;
  const isVirtualized = isExpanded && areas.length > MAX_EXPANDED_ROW_COUNT;
  const openHeatMap = area =>
    navigation.navigate(ROUTES.heatMap, {
      storeId: store.id,
      areaId: area.id,
      from: date,
      to: date,
    });

  return (
    <Card isFlush style={isWide && styles.wideCard} onLayout={onLayout}>
      <CardSection gap="sm">
        <CardHeader
          title={t('areaTable.title')}
          subtitle={!isNarrow && t('areaTable.subtitle')}
        >
          {isNarrow && (
            <PickerChip
              title={t('areaTable.column')}
              options={middleColumns.map(({ key, title }) => ({
                value: key,
                label: title,
              }))}
              value={middleKey}
              onChange={setMiddleKey}
            />
          )}
          {totals.conversion !== null && (
            <Badge
              label={t('areaTable.storeAverage', {
                value: format.percent(totals.conversion),
              })}
            />
          )}
        </CardHeader>
      </CardSection>
      <Divider />
      <View style={isVirtualized && styles.scrollingTable}>
        <DataTable
          key={middleKey}
          columns={[
            nameColumn,
            ...middleColumns.filter(
              ({ key }) => !isNarrow || key === middleKey,
            ),
            conversionColumn,
          ]}
          rows={areas}
          initialSort={{ ...INITIAL_SORT, key: middleKey }}
          maxRowCount={isExpanded ? undefined : COLLAPSED_ROW_COUNT}
          isVirtualized={isVirtualized}
          listProps={LIST_PROPS}
          onRowPress={openHeatMap}
        />
      </View>
      <CardSection gap="xs" style={styles.footer}>
        {areas.some(hasLowConversion) && (
          <Note>
            {t('areaTable.lowNote', { points: LOW_CONVERSION_GAP_POINTS })}
          </Note>
        )}
        {totals.transactions > 0 && !hasTaggedReceipts && (
          <Note>{t('areaTable.untaggedNote')}</Note>
        )}
        <Row wrap>
          {areas.length > COLLAPSED_ROW_COUNT && (
            <TextLink
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={
                isExpanded
                  ? t('areaTable.showFewer')
                  : t('areaTable.showAll', { count: areas.length })
              }
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          <Spacer />
          <ExportButton
            variant="link"
            getFile={() => buildAreaFile(t, store, dashboard)}
          />
        </Row>
      </CardSection>
    </Card>
  );
}
