import fs from 'node:fs';
import path from 'node:path';
import escapeRegExp from 'lodash/escapeRegExp';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';
import { TRANSLATIONS } from './createI18n';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const MAIL_TRANSLATIONS_PATH = path.join(
  SOURCE_DIRECTORY,
  '../server/internal/mail/translations.go',
);
const LANGUAGES = Object.keys(TRANSLATIONS);
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_OR_TAG = /\{\{.*?\}\}|<.*?>/g;
const DOC_COMMENT = /\/\*\*.*?\*\//gs;
const SEGMENT_EXPRESSION = /(?<=\.)\$\{[^{}]*\}|\$\{[^{}]*\}(?=\.)/g;
const SUBTREE_KEY_END = /(?=', \{ returnObjects)/g;

/** Returns `[dotted key, text]` pairs. */
function listMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listMessages(value, `${prefix}${name}.`),
  );
}

const messagesByLanguage = mapValues(TRANSLATIONS, tree =>
  Object.fromEntries(listMessages(tree)),
);
const englishMessages = messagesByLanguage.en;

/** Returns the English keys, with the plural forms that `language` needs. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return uniq(
    Object.keys(englishMessages).flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    ),
  );
}

function listTokens(text) {
  return (text.match(PLACEHOLDER_OR_TAG) ?? []).sort();
}

describe.each(LANGUAGES)('%s', language => {
  const messages = messagesByLanguage[language];

  test('has the keys of English, each in all its plural forms', () => {
    expect(Object.keys(messages).sort()).toEqual(
      listExpectedKeys(language).sort(),
    );
  });

  test('has the placeholders and markup tags of English', () => {
    const getEnglishText = key =>
      englishMessages[key] ??
      englishMessages[key.replace(PLURAL_SUFFIX, '_other')] ??
      '';

    expect(mapValues(messages, listTokens)).toEqual(
      mapValues(messages, (_text, key) => listTokens(getEnglishText(key))),
    );
  });

  test.each([
    'signIn.hostname',
    'redeemInvitation.title',
    'forgotPassword.title',
  ])('has the label %s that mails quote', key => {
    expect(fs.readFileSync(MAIL_TRANSLATIONS_PATH, 'utf8')).toContain(
      messages[key],
    );
  });
});

describe('the source code', () => {
  const keys = uniq(
    Object.keys(englishMessages).map(key => key.replace(PLURAL_SUFFIX, '')),
  );

  /** Lists the literals that `t` receives, and all others that start with a key's first segment. */
  function listKeyLiterals() {
    const source = fs
      .readdirSync(SOURCE_DIRECTORY, { recursive: true })
      .filter(name => name.endsWith('.js') && !name.endsWith('.test.js'))
      .map(name => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
      .join('\n')
      .replace(DOC_COMMENT, '')
      .replace(SEGMENT_EXPRESSION, '*')
      .replace(SUBTREE_KEY_END, '.*');
    const firstSegments = Object.keys(TRANSLATIONS.en).join('|');
    return uniq([
      ...source.match(/(?<=\bt\(\s*['`])[^'`]+/g),
      ...source.match(
        new RegExp(`(?<=['"\`])(${firstSegments})\\.[^'"\`]+`, 'g'),
      ),
    ]);
  }

  /** `*`, which replaces a template's expression, matches one segment. */
  function findKeys(literal) {
    const parts = literal.split('*').map(escapeRegExp);
    const pattern = new RegExp(`^${parts.join('[^.]+')}$`);
    return keys.filter(key => pattern.test(key));
  }

  test('uses no key that English lacks', () => {
    expect(
      listKeyLiterals().filter(literal => findKeys(literal).length === 0),
    ).toEqual([]);
  });

  test('uses every key', () => {
    const usedKeys = new Set(listKeyLiterals().flatMap(findKeys));

    expect(keys.filter(key => !usedKeys.has(key))).toEqual([]);
  });
});
