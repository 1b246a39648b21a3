// Hermes lacks Intl.PluralRules, without which i18next applies English rules to every language.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en';

const resources = { en: { translation: en } };

/**
 * `localeTags` lists the device's locales by preference. Text uses the first supported
 * language, else English. `i18n.language` stays the first locale, for numbers and dates.
 */
export function createI18n(localeTags) {
  const languages = localeTags.map(tag => tag.split('-')[0]);
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: localeTags[0],
    fallbackLng: [...languages.filter(language => language in resources), 'en'],
    interpolation: { escapeValue: false },
  });
  return i18n;
}
