import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import styles, { entranceStyles } from './styles';

/** A surface over a scrim. `placement` is `center`, `bottom` or `right`. */
export default function OverlaySurface({
  placement,
  width,
  onClose,
  children,
}) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();
  const insetStyle = {
    center: {
      width,
      marginTop: top + spacing.xxl,
      marginBottom: bottom + spacing.xxl,
    },
    bottom: {
      marginTop: top + spacing.xxl,
      paddingLeft: left,
      paddingRight: right,
      paddingBottom: bottom,
    },
    right: {
      width,
      paddingTop: top,
      paddingRight: right,
      paddingBottom: bottom,
    },
  }[placement];

  return (
    <Animated.View style={[styles.scrim, isAnimated && entranceStyles.scrim]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles[`${placement}Frame`],
          placement === 'center' && {
            paddingHorizontal: Math.max(left, right) + spacing.lg,
          },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Animated.View
          style={[
            styles.surface,
            styles[`${placement}Surface`],
            insetStyle,
            isAnimated && entranceStyles[placement],
          ]}
          onAccessibilityEscape={onClose}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}
