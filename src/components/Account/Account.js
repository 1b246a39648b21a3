import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Avatar, Button, Card, Column, Page, Row, Text } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useSignOutMutation } from '@/store/session/sessionApi';
import {
  selectMember,
  selectOrganisation,
  sessionEnded,
} from '@/store/session/sessionSlice';

export default function Account() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const member = useSelector(selectMember);
  const organisation = useSelector(selectOrganisation);
  const [revokeSession] = useSignOutMutation();

  // The device forgets the session even when the server cannot be reached.
  const signOut = useAction(async () => {
    await revokeSession();
    dispatch(sessionEnded());
  });

  return (
    <Page
      title={t('tabs.account')}
      subtitle={organisation.name}
      hasAccountButton={false}
    >
      <Card>
        <Row gap="md">
          <Avatar email={member.email} />
          <Column fill>
            <Text weight="medium">{member.email}</Text>
          </Column>
          <Button
            variant="secondary"
            icon="logout"
            label={t('account.signOut')}
            isLoading={signOut.isRunning}
            onPress={signOut.run}
          />
        </Row>
      </Card>
    </Page>
  );
}
