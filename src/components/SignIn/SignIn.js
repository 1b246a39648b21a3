import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import {
  Button,
  Column,
  Divider,
  FormField,
  Note,
  Row,
  Text,
  TextLink,
} from '@/common';
import { useAction } from '@/hooks/useAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ROUTES } from '@/navigation/routes';
import {
  useLookUpOrganisationMutation,
  useSignInMutation,
} from '@/store/session/sessionApi';
import {
  selectSessionEndReason,
  sessionStarted,
} from '@/store/session/sessionSlice';
import {
  emailSchema,
  passwordSchema,
  requiredTextSchema,
} from '@/utils/formSchemas';
import HostnameField from './HostnameField';
import SignedOutPage from './SignedOutPage';

const schema = z.object({
  hostname: requiredTextSchema,
  email: emailSchema,
  password: passwordSchema,
});

export default function SignIn({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const endReason = useSelector(selectSessionEndReason);
  const form = useSchemaForm(schema, { hostname: '', email: '', password: '' });
  const [lookUpOrganisation] = useLookUpOrganisationMutation();
  const [signIn] = useSignInMutation();

  const submit = useAction(
    async credentials => {
      await lookUpOrganisation({ hostname: credentials.hostname }).unwrap();
      dispatch(sessionStarted(await signIn(credentials).unwrap()));
    },
    { form },
  );

  return (
    <SignedOutPage title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      {endReason && (
        <Note isBoxed tone="warning">
          {t(
            endReason === 'sessionRevoked'
              ? 'signIn.sessionRevoked'
              : 'signIn.sessionExpired',
          )}
        </Note>
      )}
      <HostnameField form={form} nextFieldName="email" />
      <FormField
        form={form}
        name="email"
        nextFieldName="password"
        type="email"
        icon="email-outline"
        label={t('signIn.email')}
      />
      <FormField
        form={form}
        name="password"
        type="password"
        icon="lock-outline"
        label={t('signIn.password')}
        returnKeyType="go"
        onSubmitEditing={submit.run}
      />
      <Button
        requiresNetwork
        label={t('signIn.submit')}
        isLoading={submit.isRunning}
        onPress={submit.run}
      />
      <Row gap="md">
        <Column fill>
          <Divider />
        </Column>
        <Text variant="caption" color="textMuted">
          {t('signIn.newHere')}
        </Text>
        <Column fill>
          <Divider />
        </Column>
      </Row>
      <Row wrap gap="xl" justify="center">
        <TextLink
          icon="domain-plus"
          label={t('createOrganisation.title')}
          onPress={() => navigation.navigate(ROUTES.createOrganisation)}
        />
      </Row>
    </SignedOutPage>
  );
}
