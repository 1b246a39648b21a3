import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge, FormField } from '@/common';
import { useLookUpOrganisationMutation } from '@/store/session/sessionApi';
import styles from './styles';

/** The `hostname` field of `form`. Leaving it looks the organisation up and shows its name. */
export default function HostnameField({ form, nextFieldName }) {
  const { t } = useTranslation();
  const hostname = useWatch({ control: form.control, name: 'hostname' });
  const [lookUpOrganisation, lookup] = useLookUpOrganisationMutation();
  const organisation =
    lookup.originalArgs?.hostname === hostname ? lookup.data : undefined;

  async function checkHostname() {
    if (hostname.trim() === '' || organisation) {
      return;
    }
    const { error } = await lookUpOrganisation({ hostname });
    if (
      error?.code === 'subscriptionNotFound' &&
      form.getValues('hostname') === hostname
    ) {
      form.setError('hostname', { message: 'errors.subscriptionNotFound' });
    }
  }

  return (
    <FormField
      form={form}
      name="hostname"
      nextFieldName={nextFieldName}
      type="identifier"
      icon="domain"
      label={t('signIn.hostname')}
      accessory={
        organisation && (
          <Badge
            tone="positive"
            icon="check"
            label={organisation.name}
            style={styles.organisationBadge}
          />
        )
      }
      onBlur={checkHostname}
    />
  );
}
