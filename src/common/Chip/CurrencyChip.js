import { useTranslation } from 'react-i18next';
import PickerChip from './PickerChip';

/** Switches between the API's `currencies` (`{code, storeCount}`). Hidden when there is only one. */
export default function CurrencyChip({ currencies, ...props }) {
  const { t } = useTranslation();
  if (currencies.length < 2) {
    return null;
  }
  const options = currencies.map(({ code, storeCount }) => ({
    value: code,
    label: `${code} · ${t('storePicker.storeCount', { count: storeCount })}`,
  }));
  return (
    <PickerChip
      {...props}
      title={t('storePicker.currency')}
      options={options}
    />
  );
}
