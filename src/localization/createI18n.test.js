import { createI18n } from './createI18n';

test.each([
  [['de-CH'], 'de'],
  [['fr-CA'], 'fr'],
  [['es-MX', 'en-US'], 'es'],
  [['it-IT'], 'en'],
  [['it-IT', 'de-DE'], 'de'],
  [['zh-Hans-CN'], 'en'],
  [['th-TH', 'fr-FR'], 'fr'],
  [[], 'en'],
])('the locales %j get text in %s', (localeTags, expected) => {
  expect(createI18n(localeTags).resolvedLanguage).toBe(expected);
});

test.each([
  [['it-IT', 'de-DE'], 'it-IT'],
  [['ar-EG'], 'en'],
  [['fa-IR'], 'en'],
  [['th-TH'], 'en'],
  [['th-TH', 'en-GB'], 'en-GB'],
])('the locales %j get the formats of %s', (localeTags, expected) => {
  expect(createI18n(localeTags).language).toBe(expected);
});

test.each([
  ['de-DE', 1, /^1\sFiliale$/],
  ['de-DE', 12000, /^12\.000\sFilialen$/],
  ['de-CH', 12000, /^12['’]000\sFilialen$/],
  ['fr-CA', 0, /^0\smagasin$/],
  ['fr-FR', 12000, /^12\s000\smagasins$/],
  ['es-MX', 12000, /^12,000\stiendas$/],
  ['it-IT', 12000, /^12\.000 stores$/],
  ['ja-JP', 1, /^1 store$/],
  ['ar-EG', 2, /^2 stores$/],
])('in %s, a count of %d matches %s', (locale, count, expected) => {
  const { t } = createI18n([locale]);

  expect(t('storePicker.storeCount', { count })).toMatch(expected);
});
