import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  Column,
  CurrencyChip,
  FilterChip,
  PickerChip,
  Row,
  SearchField,
  Toolbar,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import { filtersChanged, selectionChanged } from '@/store/filters/filtersSlice';
import { SORT_KEYS } from './sortStores';
import styles from './styles';

export default function StoreListToolbar({
  group,
  summary,
  searchText,
  sortKey,
  onSearch,
  onSort,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isPhone, isWide } = useBreakpoint();
  const { stores, groups } = useStoreDirectory();
  const getSortLabel = key =>
    key === 'name' ? t('stores.sortByName') : t(`metrics.${key}`);

  const groupChips = groups.length > 0 && (
    <>
      <FilterChip
        label={t('storePicker.allStores')}
        count={stores.length}
        isSelected={!group}
        onPress={() => dispatch(selectionChanged(null))}
      />
      {groups.map(({ id, name, storeIds }) => (
        <FilterChip
          key={id}
          label={name}
          count={storeIds.length}
          isSelected={id === group?.id}
          onPress={() => dispatch(selectionChanged(id))}
        />
      ))}
    </>
  );
  const currencyChip = summary?.currencies.length > 1 && (
    <CurrencyChip
      currencies={summary.currencies}
      value={summary.currency}
      onChange={currency => dispatch(filtersChanged({ currency }))}
    />
  );
  const listControls = (
    <>
      <SearchField
        label={t('storePicker.search')}
        value={searchText}
        style={isWide ? styles.wideSearch : styles.search}
        onChange={onSearch}
      />
      <PickerChip
        icon="sort-variant"
        title={t('stores.sort')}
        label={
          isPhone
            ? undefined
            : t('stores.sortedBy', { column: getSortLabel(sortKey) })
        }
        options={SORT_KEYS.map(key => ({
          value: key,
          label: getSortLabel(key),
        }))}
        value={sortKey}
        onChange={onSort}
      />
    </>
  );

  return isWide ? (
    <Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.groupChips}
      >
        {groupChips}
      </ScrollView>
      {currencyChip}
      {listControls}
    </Row>
  ) : (
    <Column gap="sm">
      <Row>{listControls}</Row>
      {(groupChips || currencyChip) && (
        <Toolbar>
          {currencyChip}
          {groupChips}
        </Toolbar>
      )}
    </Column>
  );
}
