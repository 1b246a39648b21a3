import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '@/common';
import { ROUTES } from '@/navigation/routes';
import { selectIsAdmin } from '@/store/session/sessionSlice';

/** Opens a store's area editor. Only an admin sees it. */
export default function EditAreasButton({
  storeId,
  as: Component = Button,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  return isAdmin ? (
    <Component
      requiresNetwork
      variant="secondary"
      icon="vector-square-edit"
      label={t('areaEditor.title')}
      {...buttonProps}
      onPress={() => navigation.navigate(ROUTES.areaEditor, { storeId })}
    />
  ) : null;
}
