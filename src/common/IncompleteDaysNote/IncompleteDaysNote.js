import { useTranslation } from 'react-i18next';
import { useDisclosure } from '@/hooks/useDisclosure';
import Icon from '../Icon/Icon';
import Note from '../Note/Note';
import Touchable from '../Touchable/Touchable';
import IncompleteDaysDialog from './IncompleteDaysDialog';
import styles from './styles';

const HIT_SLOP = { top: 14, bottom: 14 };

/** Says how many store-days a conversion leaves out; a press lists them for `storeIds`, `from` and `to`. */
export default function IncompleteDaysNote({ count, ...filter }) {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  if (!count) {
    return null;
  }
  return (
    <>
      <Touchable hitSlop={HIT_SLOP} style={styles.button} onPress={dialog.open}>
        <Note tone="warning" style={styles.note}>
          {t('incompleteDays.note', { count })}
        </Note>
        <Icon name="chevron-right" size={16} color="warning" />
      </Touchable>
      {dialog.isOpen && (
        <IncompleteDaysDialog filter={filter} onClose={dialog.close} />
      )}
    </>
  );
}
