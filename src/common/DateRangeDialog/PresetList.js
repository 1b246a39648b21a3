import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { RANGE_PRESETS } from '@/utils/dateRanges';
import FilterChip from '../Chip/FilterChip';
import OptionRow from '../OptionDialog/OptionRow';
import { Row } from '../Stack/Stack';
import styles from './styles';

/** An undefined `preset` is a custom range. */
export default function PresetList({ preset, onSelect }) {
  const { t } = useTranslation();
  const { isPhone, isWide, pagePadding } = useBreakpoint();
  const Option = isWide ? OptionRow : FilterChip;

  const options = [...RANGE_PRESETS, undefined].map(option => (
    <Option
      key={option ?? 'custom'}
      label={t(`dateRange.presets.${option ?? 'custom'}`)}
      isSelected={option === preset}
      onPress={() => onSelect(option)}
    />
  ));

  if (isWide) {
    return <View style={styles.presetColumn}>{options}</View>;
  }
  const rowStyle = [styles.presetRow, { paddingHorizontal: pagePadding }];
  return isPhone ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={rowStyle}
    >
      {options}
    </ScrollView>
  ) : (
    <Row wrap style={rowStyle}>
      {options}
    </Row>
  );
}
