import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CardSection,
  Column,
  QueryList,
  TableHeader,
  TableRow,
  Text,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { ROUTES } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import ReportNotes from '../ReportNotes';
import Highlights from './Highlights';
import { rankStores } from './rankStores';
import styles from './styles';
import { useRankingColumns } from './useRankingColumns';

/** With more stores, the total comes first, where it is seen without scrolling. */
const MAX_STORE_COUNT_ABOVE_TOTAL = 10;

function listRows({ items, excludedItems, summary, currency }, order) {
  const listStoreRows = stores =>
    rankStores(stores, { ...order, currency }).map(store => ({
      ...store,
      type: 'store',
    }));
  const totalRow = { ...summary, currency, type: 'total' };
  return [
    { type: 'header' },
    ...(items.length > MAX_STORE_COUNT_ABOVE_TOTAL
      ? [totalRow, ...listStoreRows(items)]
      : [...listStoreRows(items), totalRow]),
    ...(excludedItems.length > 0 ? [{ type: 'exclusionTitle' }] : []),
    ...listStoreRows(excludedItems),
  ];
}

function ExclusionTitle() {
  const { t } = useTranslation();
  return (
    <CardSection gap="xxs" style={styles.exclusionTitle}>
      <Text role="heading" variant="small" weight="semiBold">
        {t('ranking.excluded')}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('ranking.likeForLikeRule')}
      </Text>
    </CardSection>
  );
}

/** One virtualised list, so that the highlights scroll away and leave a small window to the table. */
export default function RankingList({ query, ranking, order, onSort }) {
  const { cardGap } = useBreakpoint();
  const { openStoreScreen } = useAppNavigation();
  const listRef = useRef(null);
  const [overviewSize, onOverviewLayout] = useLayoutSize();
  const [isHeaderPinned, setIsHeaderPinned] = useState(false);
  const rows = useMemo(() => listRows(ranking, order), [order, ranking]);
  const columns = useRankingColumns(ranking, order);
  const { summary, highlights } = ranking;
  const openStore = ({ storeId }) =>
    openStoreScreen(ROUTES.storeDashboard, { storeId });

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [order]);

  function renderRowContent(row) {
    switch (row.type) {
      case 'header':
        return (
          <TableHeader
            columns={columns}
            sort={{
              key: order.isByName ? 'name' : order.metric,
              isDescending: order.isDescending,
            }}
            onSort={onSort}
          />
        );
      case 'exclusionTitle':
        return <ExclusionTitle />;
      case 'total':
        return <TableRow columns={columns} row={row} />;
      default:
        return <TableRow columns={columns} row={row} onPress={openStore} />;
    }
  }

  const renderRow = ({ item, index }) => (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        index === rows.length - 1 && styles.lastRow,
        item.type === 'total' && styles.totalRow,
      ]}
    >
      {renderRowContent(item)}
    </View>
  );

  return (
    <Column fill role="table">
      <QueryList
        ref={listRef}
        query={query}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.storeId ?? row.type}
        getItemType={row => row.type}
        ListHeaderComponent={
          <Column
            gap={cardGap}
            style={{ paddingBottom: cardGap }}
            onLayout={onOverviewLayout}
          >
            <ReportNotes
              report={ranking}
              comparisonFrom={ranking.comparisonFrom}
              incompleteDayCount={
                summary.totals.conversion === null
                  ? 0
                  : summary.incompleteDayCount
              }
            />
            {ranking.items.length > 1 && highlights.length > 0 && (
              <Highlights
                highlights={highlights}
                currency={ranking.currency}
                onPress={openStore}
              />
            )}
          </Column>
        }
        onScroll={({ nativeEvent }) =>
          setIsHeaderPinned(nativeEvent.contentOffset.y > overviewSize?.height)
        }
      />
      {isHeaderPinned && (
        <View style={styles.pinnedHeader}>
          {renderRow({ item: rows[0], index: 0 })}
        </View>
      )}
    </Column>
  );
}
