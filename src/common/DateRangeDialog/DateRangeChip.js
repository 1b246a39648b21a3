import { useTranslation } from 'react-i18next';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';
import { resolveRange } from '@/utils/dateRanges';
import { ChipButton } from '../Chip/PickerChip';
import DateRangeDialog from './DateRangeDialog';

/** A chip that shows a range and opens a `DateRangeDialog`, whose props it takes. */
export default function DateRangeChip({
  icon = 'calendar-range-outline',
  style,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const label = useFormat().dateRange(
    resolveRange(dialogProps.value, dialogProps.today),
  );
  return (
    <>
      <ChipButton
        title={t('dateRange.title')}
        label={label}
        icon={icon}
        style={style}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <DateRangeDialog {...dialogProps} onClose={dialog.close} />
      )}
    </>
  );
}
