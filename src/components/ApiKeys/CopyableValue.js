import { useTranslation } from 'react-i18next';
import { Card, Column, IconButton, Row, Text } from '@/common';
import styles from './styles';
import { useCopyAction } from './useCopyAction';

export default function CopyableValue({ label, value, onCopy }) {
  const { t } = useTranslation();
  const copy = useCopyAction(value, onCopy);
  return (
    <Card isInset isFlush style={styles.valueCard}>
      <Row>
        <Column fill>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {label}
          </Text>
          <Text selectable variant="small" weight="medium">
            {value}
          </Text>
        </Column>
        <IconButton
          variant="plain"
          icon="content-copy"
          label={t('apiKeys.copyNamed', { name: label })}
          onPress={copy.run}
        />
      </Row>
    </Card>
  );
}
