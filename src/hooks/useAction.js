import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError } from '@/api/ApiError';
import { cancelRetry, showErrorToast, showRetryToast } from '@/utils/toast';

/**
 * Runs a user's write and reports its failure: beside the fields of `form`, as the Retry
 * toast, or as an error toast. With `form`, `run` validates it and passes its values.
 *
 * `perform(input, idempotencyKey)` sends the request and does what follows its success. The key
 * stays the same until then, so a create that passes it on is never duplicated by a retry.
 */
export function useAction(perform, { form } = {}) {
  const { t } = useTranslation();
  const retryKey = useId();
  const [isRunning, setIsRunning] = useState(false);
  const [idempotencyKey, setIdempotencyKey] = useState(() => nanoid());
  const isLocked = useRef(false);
  const latestRun = useRef(null);

  function reportError(error, input) {
    const fieldErrors = Object.entries(error.fields ?? {}).filter(
      ([name]) => form?.getValues(name) !== undefined,
    );
    if (fieldErrors.length > 0) {
      fieldErrors.forEach(([name, code]) =>
        form.setError(name, { message: `errors.${code}` }),
      );
    } else if (isTransientError(error) && latestRun.current) {
      showRetryToast({
        key: retryKey,
        titleKey: 'feedback.actionFailed',
        error,
        retry: () => latestRun.current(input),
      });
    } else if (error.status !== 401) {
      showErrorToast(t('feedback.actionFailed'), error);
    }
  }

  async function executeAction(input) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    cancelRetry(retryKey);
    setIsRunning(true);
    try {
      await perform(input, idempotencyKey);
      setIdempotencyKey(nanoid());
    } catch (error) {
      reportError(error, input);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  const run = form ? () => form.handleSubmit(executeAction)() : executeAction;
  useEffect(() => {
    latestRun.current = run;
    return () => {
      latestRun.current = null;
    };
  });
  useEffect(() => () => cancelRetry(retryKey), [retryKey]);

  return { run, isRunning };
}
