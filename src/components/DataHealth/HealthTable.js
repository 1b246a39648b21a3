import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  DataTable,
  EmptyState,
  Icon,
  Row,
  SearchField,
  Text,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useNow } from '@/hooks/useNow';
import { filterBySearch } from '@/utils/search';
import { CoverageLegend } from './CoverageStrip';
import FeedCoverage from './FeedCoverage';
import { KINDS } from './feeds';
import HealthBadge from './HealthBadge';
import styles from './styles';

const renderChevron = () => <Icon name="chevron-right" color="textMuted" />;

function createTabletColumns(t, now) {
  const renderStore = store => (
    <Column fill gap="xs">
      <Text weight="semiBold" numberOfLines={2}>
        {store.name}
      </Text>
      <Row>
        <HealthBadge store={store} />
      </Row>
    </Column>
  );
  return [
    {
      key: 'store',
      title: t('dataHealth.store'),
      flex: 4,
      renderCell: renderStore,
    },
    ...KINDS.map(kind => ({
      key: kind,
      title: t(`dataHealth.${kind}.column`),
      flex: 5,
      renderCell: store => (
        <FeedCoverage
          store={store}
          kind={kind}
          now={now}
          style={styles.feedCell}
        />
      ),
    })),
    { key: 'open', width: 20, renderCell: renderChevron },
  ];
}

function createPhoneColumns(t, now) {
  const renderStore = store => (
    <Column fill gap="md" style={styles.phoneCell}>
      <Row>
        <Text weight="semiBold" numberOfLines={2} style={styles.fill}>
          {store.name}
        </Text>
        <HealthBadge store={store} />
        {renderChevron()}
      </Row>
      {KINDS.map(kind => (
        <FeedCoverage key={kind} store={store} kind={kind} now={now} />
      ))}
    </Column>
  );
  return [
    { key: 'store', title: t('dataHealth.period'), renderCell: renderStore },
  ];
}

export default function HealthTable({ query, stores, onSelect }) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const matchingStores = useMemo(
    () => filterBySearch(stores, searchText, store => store.name),
    [searchText, stores],
  );
  const createColumns = isPhone ? createPhoneColumns : createTabletColumns;

  return (
    <>
      <Row wrap gap="md" justify="space-between">
        <SearchField
          label={t('storePicker.search')}
          value={searchText}
          style={isPhone ? styles.phoneSearch : styles.search}
          onChange={setSearchText}
        />
        <CoverageLegend />
      </Row>
      <Card isFlush fill>
        <DataTable
          isVirtualized
          columns={createColumns(t, now)}
          rows={matchingStores}
          listProps={{
            query,
            ListEmptyComponent: (
              <EmptyState
                isBare
                icon="magnify"
                title={t('feedback.noMatches')}
              />
            ),
          }}
          onRowPress={onSelect}
        />
      </Card>
    </>
  );
}
