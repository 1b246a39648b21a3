import Toast from 'react-native-toast-message';

let activeToast = null;
/** The failed requests that the visible Retry button repeats. */
const retriesByKey = new Map();

function clearToastState() {
  activeToast = null;
  retriesByKey.clear();
}

function showToast(toast) {
  activeToast = toast;
  Toast.show({
    type: 'message',
    props: toast,
    autoHide: !toast.onRetry,
    onHide: clearToastState,
  });
}

function runRetries() {
  const retries = [...retriesByKey.values()];
  hideToast();
  retries.forEach(retry => retry());
}

export function hideToast() {
  if (activeToast) {
    Toast.hide();
    clearToastState();
  }
}

/** Shows the active toast again in the topmost host, after the dialog that showed it has closed. */
export function restoreToast() {
  if (activeToast) {
    showToast(activeToast);
  }
}

export function showSuccessToast(title) {
  showToast({ isSuccess: true, title });
}

/** Shows `title`, with the localised text of the API error `error` below it when given. */
export function showErrorToast(title, error) {
  showToast({ title, error });
}

/** Adds `retry` under `key` to the one Retry toast, however many requests have failed. */
export function showRetryToast({ key, titleKey, error, retry }) {
  retriesByKey.set(key, retry);
  showToast({ titleKey, error, onRetry: runRetries });
}

/** Withdraws the retry under `key`, and hides the toast when it was the last one. */
export function cancelRetry(key) {
  if (
    retriesByKey.delete(key) &&
    retriesByKey.size === 0 &&
    activeToast?.onRetry
  ) {
    hideToast();
  }
}
