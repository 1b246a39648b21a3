import { useTranslation } from 'react-i18next';
import { IconButton } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { sizes } from '@/theme';
import { MemberIdentity, StatusBadge, VideoAccess } from './MemberCells';
import { describeStoreAccess } from './memberDescriptions';
import styles from './styles';

/** Returns the table's columns. A narrower window moves their content below the address. */
export function useMemberColumns(storeNamesById, onSelect) {
  const { t } = useTranslation();
  const { isPhone, isWide } = useBreakpoint();
  const describeRole = member => t(`members.roles.${member.role}`);
  const describeStores = member =>
    describeStoreAccess(t, member, storeNamesById);

  const renderIdentity = member => (
    <MemberIdentity member={member} detail={!isWide && describeRole(member)} />
  );
  const renderSummary = member => (
    <MemberIdentity
      member={member}
      detail={[
        describeRole(member),
        describeStores(member),
        member.canViewVideo && t('members.video'),
      ]
        .filter(Boolean)
        .join(' · ')}
    >
      {member.status === 'invited' && (
        <StatusBadge member={member} style={styles.inlineBadge} />
      )}
    </MemberIdentity>
  );

  return [
    {
      key: 'member',
      title: t('members.member'),
      flex: 9,
      renderCell: isPhone ? renderSummary : renderIdentity,
    },
    isWide && {
      key: 'role',
      title: t('members.role'),
      flex: 4.5,
      renderCell: describeRole,
    },
    !isPhone && {
      key: 'stores',
      title: t('members.storeAccess'),
      flex: isWide ? 8 : 4,
      renderCell: describeStores,
    },
    !isPhone && {
      key: 'video',
      title: t('members.video'),
      width: isWide ? 132 : 88,
      renderCell: member => <VideoAccess member={member} />,
    },
    !isPhone && {
      key: 'status',
      title: t('members.status'),
      width: 112,
      renderCell: member => <StatusBadge member={member} />,
    },
    {
      key: 'actions',
      width: sizes.touchTarget,
      renderCell: ({ id, email }) => (
        <IconButton
          requiresNetwork
          variant="plain"
          icon="dots-vertical"
          label={t('members.manageNamed', { email })}
          onPress={() => onSelect(id)}
        />
      ),
    },
  ].filter(Boolean);
}
