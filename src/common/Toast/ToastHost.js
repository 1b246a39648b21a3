import { useEffect, useLayoutEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { spacing } from '@/theme';
import { hideToast, restoreToast } from '@/utils/toast';
import ToastMessage from './ToastMessage';

const toastConfig = {
  message: ({ isVisible, props }) =>
    isVisible ? <ToastMessage {...props} /> : null,
};

/** Its layout effect runs before the next sibling registers, so it reaches the host underneath. */
function CoveredToastDismissal() {
  useLayoutEffect(hideToast, []);
  return null;
}

/** Shows toasts. A native modal covers the root's host, so `OverlayHost` mounts a second one. */
export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  useEffect(() => restoreToast, []);
  return (
    <>
      <CoveredToastDismissal />
      <Toast type="message" config={toastConfig} topOffset={top + spacing.lg} />
    </>
  );
}
