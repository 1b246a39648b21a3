import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ROUTES } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { selectIsAdmin } from '@/store/session/sessionSlice';
import Button from '../Button/Button';

/** Opens Import, for `storeId` when given. Only an admin sees it. */
export default function ImportButton({ storeId, ...buttonProps }) {
  const { t } = useTranslation();
  const { openManageSection } = useAppNavigation();
  if (!useSelector(selectIsAdmin)) {
    return null;
  }
  return (
    <Button
      requiresNetwork
      variant="secondary"
      icon="tray-arrow-up"
      label={t('stores.importData')}
      {...buttonProps}
      onPress={() => openManageSection(ROUTES.import, { storeId })}
    />
  );
}
