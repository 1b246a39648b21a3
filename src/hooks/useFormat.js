import { useTranslation } from 'react-i18next';
import { createDateFormats } from '@/localization/dateFormats';
import { createNumberFormats } from '@/localization/numberFormats';

// Shared by all components, because an Intl formatter is expensive to construct.
const formatsByLocale = new Map();

/** Returns the number and date formatters of the device's locale. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const locale = i18n.language;
  if (!formatsByLocale.has(locale)) {
    formatsByLocale.set(locale, {
      ...createNumberFormats(locale, t),
      ...createDateFormats(locale, t),
    });
  }
  return formatsByLocale.get(locale);
}
