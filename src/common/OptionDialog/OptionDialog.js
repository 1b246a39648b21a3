import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { filterBySearch } from '@/utils/search';
import Dialog from '../Dialog/Dialog';
import SearchField from '../Field/SearchField';
import Text from '../Text/Text';
import OptionRow from './OptionRow';
import styles from './styles';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

function SearchableOptions({ options, renderOption }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <View style={styles.searchableList}>
      <SearchField
        label={t('actions.search')}
        value={searchText}
        style={styles.search}
        onChange={setSearchText}
      />
      <FlashList
        key={searchText}
        data={filterBySearch(options, searchText, option => option.label)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text color="textMuted" align="center">
            {t('feedback.noMatches')}
          </Text>
        }
      />
    </View>
  );
}

/** Picks one of `options` (`{value, label, detail, icon}`). A long list gets a search field. */
export default function OptionDialog({
  title,
  options,
  value,
  onChange,
  onClose,
}) {
  const renderOption = option => (
    <OptionRow
      {...option}
      isSelected={option.value === value}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );

  return (
    <Dialog isFlush title={title} width={440} onClose={onClose}>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <ScrollView contentContainerStyle={styles.list}>
          {options.map(option => (
            <View key={String(option.value)}>{renderOption(option)}</View>
          ))}
        </ScrollView>
      )}
    </Dialog>
  );
}
