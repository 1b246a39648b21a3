import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, OfflineNote, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { BrandBanner, BrandPanel } from './Brand';
import styles from './styles';

/** The frame of the signed-out screens: the brand, beside or above a form. */
export default function SignedOutPage({ title, subtitle, children }) {
  const { isWide } = useBreakpoint();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, !isWide && { paddingTop: top }]}
    >
      <StatusBar barStyle="light-content" />
      {isWide && <BrandPanel />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.scroller, isWide && { marginTop: top }]}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: bottom },
        ]}
      >
        {!isWide && <BrandBanner />}
        <View style={styles.formArea}>
          <Column gap="lg" style={styles.form}>
            <Column gap="xs" style={styles.formHeader}>
              <Text role="heading" variant={isWide ? 'display' : 'title'}>
                {title}
              </Text>
              <Text color="textMuted">{subtitle}</Text>
            </Column>
            <OfflineNote />
            {children}
          </Column>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
