import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import {
  Button,
  Column,
  Divider,
  FormField,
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
  selectLastHostname,
  sessionStarted,
} from '@/store/session/sessionSlice';
import {
  emailSchema,
  passwordSchema,
  requiredTextSchema,
} from '@/utils/formSchemas';
import EmailField from './EmailField';
import HostnameField from './HostnameField';
import SessionEndNote from './SessionEndNote';
import SignedOutPage from './SignedOutPage';
import styles from './styles';

const schema = z.object({
  hostname: requiredTextSchema,
  email: emailSchema,
  password: passwordSchema,
});

export default function SignIn({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const lastHostname = useSelector(selectLastHostname);
  const form = useSchemaForm(schema, {
    hostname: lastHostname,
    email: '',
    password: '',
  });
  const [lookUpOrganisation] = useLookUpOrganisationMutation();
  const [signIn] = useSignInMutation();

  const submit = useAction(
    async credentials => {
      await lookUpOrganisation({ hostname: credentials.hostname }).unwrap();
      dispatch(sessionStarted(await signIn(credentials).unwrap()));
    },
    { form },
  );

  function openWithAccount(route) {
    const { hostname, email } = form.getValues();
    navigation.navigate(route, { hostname, email });
  }

  return (
    <SignedOutPage title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      <SessionEndNote />
      <HostnameField form={form} nextFieldName="email" />
      <EmailField form={form} nextFieldName="password" />
      <FormField
        form={form}
        name="password"
        type="password"
        icon="lock-outline"
        label={t('signIn.password')}
        returnKeyType="go"
        onSubmitEditing={submit.run}
      />
      <TextLink
        label={t('forgotPassword.title')}
        style={styles.forgotPasswordLink}
        onPress={() => openWithAccount(ROUTES.forgotPassword)}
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
      <Row wrap gap={null} justify="center" style={styles.links}>
        <TextLink
          icon="domain-plus"
          label={t('createOrganisation.title')}
          onPress={() => openWithAccount(ROUTES.createOrganisation)}
        />
        <TextLink
          icon="ticket-confirmation-outline"
          label={t('redeemInvitation.title')}
          onPress={() => openWithAccount(ROUTES.redeemInvitation)}
        />
      </Row>
    </SignedOutPage>
  );
}
