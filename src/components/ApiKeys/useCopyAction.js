import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/ServicesContext';
import { showSuccessToast } from '@/utils/toast';

export function useCopyAction(text, onCopy) {
  const { t } = useTranslation();
  const { copyText } = useServices();
  return useAction(async () => {
    await copyText(text);
    showSuccessToast(t('apiKeys.copied'));
    onCopy?.();
  });
}
