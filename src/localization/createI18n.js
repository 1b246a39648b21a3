// Hermes lacks Intl.PluralRules, without which i18next applies English rules to every language.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import mapValues from 'lodash/mapValues';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';

export const TRANSLATIONS = { en, de, es, fr };

const resources = mapValues(TRANSLATIONS, translation => ({ translation }));

function writesGregorianLatinYears(locale) {
  return new Intl.DateTimeFormat(locale, { year: 'numeric' })
    .format(new Date('2024-07-01'))
    .includes('2024');
}

/**
 * `localeTags` lists the device's locales by preference. Text uses the first supported
 * language, else English. `i18n.language`, which formats numbers and dates, is the first locale.
 * Reports and number fields assume the Gregorian calendar and Latin digits, so a locale with
 * another calendar (th-TH) or other digits (ar-EG) is skipped.
 */
export function createI18n(localeTags) {
  const language =
    localeTags
      .map(tag => tag.split('-')[0])
      .find(candidate => candidate in TRANSLATIONS) ?? 'en';
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: localeTags.find(writesGregorianLatinYears) ?? language,
    fallbackLng: language,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
