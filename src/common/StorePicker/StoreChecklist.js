import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import union from 'lodash/union';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStoreDirectory } from '@/hooks/useStoreDirectory';
import { filterBySearch } from '@/utils/search';
import { TextLink } from '../Button/Button';
import Checkbox from '../Checkbox/Checkbox';
import FilterChip from '../Chip/FilterChip';
import Field from '../Field/Field';
import SearchField from '../Field/SearchField';
import { Column, Row, Spacer } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './styles';

const INITIAL_STORE_COUNT = 10;
const STORE_COUNT_STEP = 40;

/** A form field that picks several stores, singly or by group. `value` is an array of store ids. */
export default function StoreChecklist({
  label,
  hint,
  error,
  value,
  onChange,
}) {
  const { t } = useTranslation();
  const { stores, groups } = useStoreDirectory();
  const [searchText, setSearchText] = useState('');
  const [visibleCount, setVisibleCount] = useState(INITIAL_STORE_COUNT);
  const selectedIds = new Set(value);
  const matchingStores = filterBySearch(
    stores,
    searchText,
    store => store.name,
  );
  const shortcuts = [
    {
      id: 'all',
      name: t('storePicker.allStores'),
      storeIds: stores.map(store => store.id),
    },
    ...groups,
  ];

  function setSelected(storeIds, isSelected) {
    onChange(isSelected ? union(value, storeIds) : difference(value, storeIds));
  }

  return (
    <Field isLabelHidden hint={hint} error={error}>
      <Row wrap justify="space-between">
        <Text variant="small" weight="medium">
          {label}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('storePicker.selectedCount', {
            selectedCount: value.length,
            totalCount: stores.length,
          })}
        </Text>
      </Row>
      <Column gap="sm">
        {stores.length > 2 && (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.shortcuts}
          >
            {shortcuts.map(({ id, name, storeIds }) => {
              const isSelected = storeIds.every(storeId =>
                selectedIds.has(storeId),
              );
              return (
                <FilterChip
                  key={id}
                  role="checkbox"
                  label={name}
                  count={storeIds.length}
                  isSelected={isSelected}
                  onPress={() => setSelected(storeIds, !isSelected)}
                />
              );
            })}
          </ScrollView>
        )}
        {stores.length > INITIAL_STORE_COUNT && (
          <SearchField
            label={t('storePicker.search')}
            value={searchText}
            onChange={setSearchText}
          />
        )}
        {chunk(matchingStores.slice(0, visibleCount), 2).map(rowStores => (
          <Row key={rowStores[0].id} align="stretch">
            {rowStores.map(({ id, name }) => (
              <Column key={id} fill>
                <Checkbox
                  label={name}
                  value={selectedIds.has(id)}
                  onChange={isSelected => setSelected([id], isSelected)}
                />
              </Column>
            ))}
            {rowStores.length === 1 && <Spacer />}
          </Row>
        ))}
        {matchingStores.length > visibleCount && (
          <TextLink
            label={t('storePicker.showMore')}
            onPress={() => setVisibleCount(visibleCount + STORE_COUNT_STEP)}
          />
        )}
        {matchingStores.length === 0 && (
          <Text color="textMuted">
            {t(
              stores.length === 0
                ? 'storePicker.noStores'
                : 'feedback.noMatches',
            )}
          </Text>
        )}
      </Column>
    </Field>
  );
}
