import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import ToastHost from '../Toast/ToastHost';
import styles from './styles';

/** A modal surface over a scrim, open while mounted. `placement` is `center`, `bottom` or `right`. */
export default function Overlay({
  label,
  placement,
  width,
  onClose,
  children,
}) {
  const { top, right, bottom } = useSafeAreaInsets();
  const insetStyle = {
    center: {
      width,
      marginTop: top + spacing.xxl,
      marginBottom: bottom + spacing.xxl,
    },
    bottom: { marginTop: top + spacing.xxl, paddingBottom: bottom },
    right: {
      width,
      paddingTop: top,
      paddingRight: right,
      paddingBottom: bottom,
    },
  }[placement];

  return (
    // No animation: iOS refuses to present a modal while another is still animating out.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          style={styles[`${placement}Frame`]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onClose}
          />
          <View
            style={[styles.surface, styles[`${placement}Surface`], insetStyle]}
            onAccessibilityEscape={onClose}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
