import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { colors, MAX_FONT_SCALE } from '@/theme';
import { IconButton } from '../Button/Button';
import Icon from '../Icon/Icon';
import styles from './styles';

export default function SearchField({ label, value, onChange, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, styles.searchBox, style]}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        returnKeyType="search"
        value={value}
        style={[styles.input, styles.searchInput]}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('actions.clearSearch')}
          style={styles.trailingButton}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
