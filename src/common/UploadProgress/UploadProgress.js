import { useTranslation } from 'react-i18next';
import { isTransientError } from '@/api/ApiError';
import { useFormat } from '@/hooks/useFormat';
import { describeError } from '@/utils/describeError';
import Button, { IconButton } from '../Button/Button';
import Card from '../Card/Card';
import Icon from '../Icon/Icon';
import InlineBar from '../InlineBar/InlineBar';
import Note from '../Note/Note';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './styles';

function isRetryable(error) {
  return (
    isTransientError(error) || ['offline', 'unknownFile'].includes(error.code)
  );
}

function ProgressBar({ file, fraction }) {
  const { t } = useTranslation();
  const format = useFormat();
  const percent = Math.round(fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={file.name}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap={6}
    >
      <InlineBar fraction={fraction} />
      <Row wrap justify="space-between">
        <Text variant="caption" weight="medium">
          {percent < 100
            ? t('upload.progress', { percent })
            : t('upload.checking')}
        </Text>
        {file.size > 0 && (
          <Text variant="caption" color="textMuted">
            {t('upload.sentSize', {
              sentSize: format.fileSize(fraction * file.size),
              totalSize: format.fileSize(file.size),
            })}
          </Text>
        )}
      </Row>
    </Column>
  );
}

/** Shows the running or failed upload of `useFileUpload`, and nothing when there is none. */
export default function UploadProgress({
  upload: { file, fraction, error, cancel, retry },
}) {
  const { t } = useTranslation();
  if (!file) {
    return null;
  }
  return (
    <Card isInset gap="xs" style={styles.card}>
      <Row>
        <Icon name="tray-arrow-up" color={error ? 'negative' : 'primary'} />
        <Text
          variant="small"
          weight="semiBold"
          numberOfLines={1}
          style={styles.fileName}
        >
          {file.name}
        </Text>
        <IconButton
          variant="plain"
          icon="close"
          label={t(error ? 'actions.dismiss' : 'upload.cancel')}
          style={styles.closeButton}
          onPress={cancel}
        />
      </Row>
      {error ? (
        <Column gap="md">
          <Note tone="negative">{describeError(t, error)}</Note>
          {isRetryable(error) && (
            <Button
              requiresNetwork
              variant="secondary"
              icon="refresh"
              label={t('upload.retry')}
              onPress={retry}
            />
          )}
        </Column>
      ) : (
        <ProgressBar file={file} fraction={fraction} />
      )}
    </Card>
  );
}
