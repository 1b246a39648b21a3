import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { HeaderButton } from '@/common';
import { ROUTES } from '@/navigation/routes';
import { selectIsAdmin } from '@/store/session/sessionSlice';

export default function StoreSetupButton({ storeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useSelector(selectIsAdmin)) {
    return null;
  }
  return (
    <HeaderButton
      isIconOnly
      requiresNetwork
      variant="secondary"
      icon="cog-outline"
      label={t('storeSetup.title')}
      onPress={() => navigation.navigate(ROUTES.storeSetup, { storeId })}
    />
  );
}
