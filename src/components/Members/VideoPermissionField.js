import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, Row, Switch, Text } from '@/common';

export default function VideoPermissionField({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Card isInset>
      <Row gap="md">
        <Icon name="video-outline" color="textMuted" />
        <Column fill>
          <Text weight="medium">{t('members.canViewVideo')}</Text>
          <Text variant="caption" color="textMuted">
            {t('members.videoHint')}
          </Text>
        </Column>
        <Switch
          label={t('members.canViewVideo')}
          value={value}
          onChange={onChange}
        />
      </Row>
    </Card>
  );
}
