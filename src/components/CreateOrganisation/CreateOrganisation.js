import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { Button, FormField } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useCreateOrganisationMutation } from '@/store/session/sessionApi';
import { sessionStarted } from '@/store/session/sessionSlice';
import {
  emailSchema,
  nameSchema,
  newPasswordSchema,
  requiredTextSchema,
} from '@/utils/formSchemas';
import BackToSignInLink from '../SignIn/BackToSignInLink';
import EmailField from '../SignIn/EmailField';
import NewPasswordField from '../SignIn/NewPasswordField';
import SignedOutPage from '../SignIn/SignedOutPage';

const schema = z.object({
  name: nameSchema,
  hostname: requiredTextSchema
    .toLowerCase()
    .regex(/^[a-z0-9-]{3,40}$/, 'errors.invalidHostname'),
  email: emailSchema,
  password: newPasswordSchema,
});

/** The route's params are the `hostname` and `email` that were typed on Sign-in. */
export default function CreateOrganisation({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useSchemaForm(schema, {
    name: '',
    ...route.params,
    password: '',
  });
  const [createOrganisation] = useCreateOrganisationMutation();

  const submit = useAction(
    async (values, idempotencyKey) => {
      dispatch(
        sessionStarted(
          await createOrganisation({ ...values, idempotencyKey }).unwrap(),
        ),
      );
    },
    { form },
  );

  return (
    <SignedOutPage
      title={t('createOrganisation.title')}
      subtitle={t('createOrganisation.subtitle')}
    >
      <FormField
        form={form}
        name="name"
        nextFieldName="hostname"
        icon="storefront-outline"
        autoCapitalize="words"
        label={t('createOrganisation.name')}
      />
      <FormField
        form={form}
        name="hostname"
        nextFieldName="email"
        type="identifier"
        icon="domain"
        label={t('signIn.hostname')}
        hint={t('createOrganisation.hostnameHint')}
      />
      <EmailField form={form} nextFieldName="password" />
      <NewPasswordField
        form={form}
        label={t('signIn.password')}
        onSubmitEditing={submit.run}
      />
      <Button
        requiresNetwork
        label={t('createOrganisation.title')}
        isLoading={submit.isRunning}
        onPress={submit.run}
      />
      <BackToSignInLink />
    </SignedOutPage>
  );
}
