import { useTranslation } from 'react-i18next';
import { Card, Column, DataTable, Icon, IconTile, Row, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useStoresLabel } from '@/hooks/useStoresLabel';
import styles from './styles';

function StoresLabel({ apiKey }) {
  return useStoresLabel(apiKey.storeIds);
}

export default function ApiKeyTable({ apiKeys, onSelect }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { isPhone } = useBreakpoint();

  const renderName = apiKey => (
    <Row fill gap="md">
      {!isPhone && <IconTile icon="key-outline" tone="primary" />}
      <Column fill>
        <Text weight="medium" numberOfLines={2}>
          {apiKey.name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {isPhone ? (
            <StoresLabel apiKey={apiKey} />
          ) : (
            t('apiKeys.suffix', { suffix: apiKey.keySuffix })
          )}
        </Text>
      </Column>
    </Row>
  );

  const columns = [
    {
      key: 'name',
      title: t('apiKeys.key'),
      flex: isPhone ? 1.6 : 2,
      renderCell: renderName,
    },
    !isPhone && {
      key: 'stores',
      title: t('storePicker.title'),
      renderCell: apiKey => (
        <Text variant="small" numberOfLines={2} style={styles.cellText}>
          <StoresLabel apiKey={apiKey} />
        </Text>
      ),
    },
    {
      key: 'lastUsedAt',
      title: t('apiKeys.lastUsed'),
      renderCell: ({ lastUsedAt }) =>
        lastUsedAt ? format.age(lastUsedAt, now) : t('apiKeys.neverUsed'),
    },
    {
      key: 'open',
      width: 20,
      renderCell: () => <Icon name="chevron-right" color="textMuted" />,
    },
  ].filter(Boolean);

  return (
    <Card isFlush>
      <DataTable columns={columns} rows={apiKeys} onRowPress={onSelect} />
    </Card>
  );
}
