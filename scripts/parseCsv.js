// Prints the rows that the app would send for a CSV file, or the question that it would ask.
require('@babel/register');

const fs = require('node:fs/promises');
const path = require('node:path');
const i18next = require('i18next');

const { CsvError } = require('../src/csv/CsvError');
const { IMPORT_KINDS } = require('../src/csv/fields');
const { describeQuestion, describeRefusal } = require('../src/csv/messages');
const messages = require('../src/localization/en/import.json');
const { readCsvRows } = require('./readCsvRows');

const { t } = i18next;

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

async function printRows(kind, filePath) {
  await i18next.init({
    lng: 'en',
    resources: { en: { translation: messages } },
    interpolation: { escapeValue: false },
  });
  // npm runs scripts in the repository root, and puts the caller's directory in INIT_CWD.
  const bytes = await fs.readFile(
    path.resolve(process.env.INIT_CWD ?? '', filePath),
  );
  const { table, rows, question } = await readCsvRows(bytes, kind);
  if (question) {
    const options = (question.candidates ?? []).map(
      format => `- ${t(`import.formats.${format}`)}`,
    );
    reportFailure(
      [describeQuestion(t, table, question), ...options].join('\n'),
    );
  } else {
    console.log(`[\n${rows.map(row => JSON.stringify(row)).join(',\n')}\n]`);
  }
}

const [kind, filePath, ...otherArguments] = process.argv.slice(2);
if (IMPORT_KINDS.includes(kind) && filePath && otherArguments.length === 0) {
  printRows(kind, filePath).catch(error =>
    reportFailure(
      error instanceof CsvError ? describeRefusal(t, error) : error.message,
    ),
  );
} else {
  reportFailure('Usage: npm run parse-csv -- traffic|pos FILE');
}
