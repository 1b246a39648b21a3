const fs = require('node:fs/promises');

const VIEWPORTS = {
  tablet: { width: 1280, height: 800 },
  phone: { width: 390, height: 844 },
};

/** Returns a traffic row for each local time of `visitorsByTime`. */
function buildTrafficRows(visitorsByTime) {
  return Object.entries(visitorsByTime).map(([periodStart, visitorCount]) => ({
    periodStart,
    visitorsIn: String(visitorCount),
  }));
}

function buildReceiptRows(time, receiptCount, total) {
  return Array.from({ length: receiptCount }, (_value, index) => ({
    receiptNo: `${time}-${index}`,
    time,
    total,
  }));
}

async function openSegment(page, name) {
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await page.getByRole('tab', { name }).click();
}

/** Opens a segment on the range that ends with the newest record. */
async function openLatestData(page, segmentName) {
  await openSegment(page, segmentName);
  await page.getByRole('button', { name: 'Show latest data' }).click();
}

async function pickChipOption(page, title, optionName) {
  await page.getByRole('button', { name: `${title}:` }).click();
  await page.getByRole('radio', { name: optionName }).last().click();
}

async function exportCsv(page) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const download = await downloadPromise;
  const text = await fs.readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), lines: text.split('\r\n') };
}

module.exports = {
  buildReceiptRows,
  buildTrafficRows,
  exportCsv,
  openLatestData,
  openSegment,
  pickChipOption,
  VIEWPORTS,
};
