import { useTranslation } from 'react-i18next';
import { Note } from '@/common';
import ConnectionDetails from './ConnectionDetails';
import CopyableValue from './CopyableValue';

/** Shows a new key's secret, for the only time. */
export default function SecretDetails({ apiKey, onCopy }) {
  const { t } = useTranslation();
  return (
    <>
      <Note isBoxed tone="warning">
        {t('apiKeys.shownOnce')}
      </Note>
      <CopyableValue
        label={t('apiKeys.key')}
        value={apiKey.key}
        onCopy={onCopy}
      />
      <ConnectionDetails storeIds={apiKey.storeIds} />
    </>
  );
}
