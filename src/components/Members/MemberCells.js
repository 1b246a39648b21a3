import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Column, Icon, Row, Text } from '@/common';
import { useNow } from '@/hooks/useNow';
import { tones } from '@/theme';
import {
  describeVideoAccess,
  getMemberStatus,
  isInvitationUnsent,
} from './memberDescriptions';
import styles from './styles';

const TONES_BY_ROLE = {
  admin: 'primary',
  analyst: 'info',
  storeManager: 'neutral',
};
const TONES_BY_STATUS = {
  active: 'positive',
  invited: 'warning',
  expired: 'negative',
};

/** A member's avatar and address, with `detail` and `children` below the address. */
export function MemberIdentity({ member, detail, children }) {
  const { t } = useTranslation();
  return (
    <Row fill gap="md">
      <Avatar email={member.email} {...tones[TONES_BY_ROLE[member.role]]} />
      <Column fill>
        <Text weight="medium" numberOfLines={2}>
          {member.email}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
        {isInvitationUnsent(member) && (
          <Text variant="caption" color="warning">
            {t('members.mailUnsent')}
          </Text>
        )}
        {children}
      </Column>
    </Row>
  );
}

export function VideoAccess({ member }) {
  const { t } = useTranslation();
  const color = member.canViewVideo ? 'text' : 'textMuted';
  return (
    <>
      <Icon
        name={member.canViewVideo ? 'video-outline' : 'video-off-outline'}
        size={18}
        color={color}
      />
      <Text variant="small" color={color} style={styles.shrinkingText}>
        {describeVideoAccess(t, member)}
      </Text>
    </>
  );
}

export function StatusBadge({ member, style }) {
  const { t } = useTranslation();
  const status = getMemberStatus(member, useNow());
  return (
    <Badge
      hasDot
      tone={TONES_BY_STATUS[status]}
      label={t(`members.statuses.${status}`)}
      style={style}
    />
  );
}
