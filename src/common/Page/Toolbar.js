import { ScrollView } from 'react-native';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import styles from './styles';

/** A row of chips for `Page`'s `toolbar`, which scrolls to the window's edges when it overflows. */
export default function Toolbar(props) {
  const { pagePadding } = useBreakpoint();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      {...props}
      style={[styles.toolbar, { marginHorizontal: -pagePadding }]}
      contentContainerStyle={[
        styles.toolbarContent,
        { paddingHorizontal: pagePadding },
      ]}
    />
  );
}
