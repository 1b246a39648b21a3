import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Avatar,
  Card,
  CardSection,
  Column,
  Divider,
  Row,
  Text,
} from '@/common';
import { selectMember, selectOrganisation } from '@/store/session/sessionSlice';
import { version } from '../../../package.json';
import {
  describeStoreAccess,
  describeVideoAccess,
} from '../Members/memberDescriptions';
import { useStoreNames } from '../Members/useStoreNames';
import styles from './styles';

function Detail({ label, value }) {
  return (
    <>
      <Divider />
      <CardSection accessible>
        <Row gap="lg" align="flex-start">
          <Text color="textMuted" style={styles.detailLabel}>
            {label}
          </Text>
          <Text weight="medium" align="right" style={styles.detailValue}>
            {value}
          </Text>
        </Row>
      </CardSection>
    </>
  );
}

export default function ProfileCard() {
  const { t } = useTranslation();
  const member = useSelector(selectMember);
  const organisation = useSelector(selectOrganisation);
  const storeNamesById = useStoreNames();

  return (
    <Card isFlush>
      <CardSection>
        <Row gap="lg">
          <Avatar email={member.email} size={48} />
          <Column fill>
            <Text variant="subheading">{member.email}</Text>
            <Text variant="small" color="textMuted">
              {t(`members.roles.${member.role}`)}
            </Text>
          </Column>
        </Row>
      </CardSection>
      <Detail label={t('account.organisation')} value={organisation.name} />
      <Detail label={t('signIn.hostname')} value={organisation.hostname} />
      <Detail
        label={t('members.storeAccess')}
        value={describeStoreAccess(t, member, storeNamesById)}
      />
      <Detail
        label={t('members.video')}
        value={describeVideoAccess(t, member)}
      />
      <Detail label={t('account.appVersion')} value={version} />
    </Card>
  );
}
