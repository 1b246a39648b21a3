import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { RANGE_PRESETS } from '@/utils/dateRanges';
import FilterChip from '../Chip/FilterChip';
import OptionRow from '../OptionDialog/OptionRow';
import styles from './styles';

/** An undefined `preset` is a custom range. */
export default function PresetList({ preset, onSelect }) {
  const { t } = useTranslation();
  const { isWide, pagePadding } = useBreakpoint();
  const Option = isWide ? OptionRow : FilterChip;

  const options = [...RANGE_PRESETS, undefined].map(option => (
    <Option
      key={option ?? 'custom'}
      label={t(`dateRange.presets.${option ?? 'custom'}`)}
      isSelected={option === preset}
      onPress={() => onSelect(option)}
    />
  ));

  return isWide ? (
    <View style={styles.presetColumn}>{options}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[
        styles.presetRow,
        { paddingHorizontal: pagePadding },
      ]}
    >
      {options}
    </ScrollView>
  );
}
