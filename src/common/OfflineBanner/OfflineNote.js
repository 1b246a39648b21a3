import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '@/store/network/networkSlice';
import Note from '../Note/Note';

/** Says why a form cannot be sent, where the page's banner is not in view. */
export default function OfflineNote() {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  return isOffline ? (
    <Note isBoxed tone="warning" icon="cloud-off-outline">
      {t('errors.offline')}
    </Note>
  ) : null;
}
