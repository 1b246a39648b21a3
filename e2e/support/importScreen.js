const { expect } = require('@playwright/test');
const { openManageSection } = require('./controls');

const KIND_LABELS = { traffic: 'Traffic', pos: 'POS' };

function openImport(page) {
  return openManageSection(page, 'Import');
}

async function openFileChooser(page, kind) {
  await page.getByRole('radio', { name: KIND_LABELS[kind] }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose CSV file' }).click();
  return fileChooser;
}

/** `content` is a Buffer or an array of lines. */
async function chooseFile(page, kind, content) {
  const fileChooser = await openFileChooser(page, kind);
  const buffer = Buffer.isBuffer(content)
    ? content
    : Buffer.from(content.join('\n'));
  await fileChooser.setFiles({
    name: `${kind}.csv`,
    mimeType: 'text/csv',
    buffer,
  });
}

async function submitColumns(page) {
  await page.getByRole('button', { name: /^Import [\d,]+ rows?$/ }).click();
}

async function expectRowCounts(page, acceptedCount, rejectedCount) {
  const getCount = (label, count) =>
    page.getByLabel(`${label}: ${count.toLocaleString('en-US')}`, {
      exact: true,
    });
  await expect(getCount('Accepted', acceptedCount)).toBeVisible();
  await expect(getCount('Rejected', rejectedCount)).toBeVisible();
}

async function expectRejectedRows(page, rowNumbers) {
  await expect(page.locator('[role=row] > [role=cell]:first-child')).toHaveText(
    rowNumbers.map(String),
  );
}

module.exports = {
  chooseFile,
  expectRejectedRows,
  expectRowCounts,
  openFileChooser,
  openImport,
  submitColumns,
};
