import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextLink } from '@/common';

export default function BackToSignInLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TextLink
      icon="arrow-left"
      label={t('signIn.backToSignIn')}
      onPress={() => navigation.goBack()}
    />
  );
}
