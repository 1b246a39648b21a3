require('@babel/register')({ only: ['./src'] });
const { expect } = require('@playwright/test');
const { createI18n } = require('../../src/localization/createI18n');

/** Operates the app in `page` by translation keys, so the same steps work in every language. */
function createAppDriver(page, locale) {
  const { t } = createI18n([locale]);

  async function pressNamedControl(role, name) {
    const dialog = page.getByRole('dialog').last();
    const scope = (await dialog.isVisible()) ? dialog : page;
    await scope.getByRole(role, { name }).first().click();
  }

  function pressControl(role, labelKey, labelValues) {
    return pressNamedControl(role, t(labelKey, labelValues));
  }

  const hasDialog = () => page.getByRole('dialog').last().isVisible();

  return {
    t,
    hasDialog,
    pressControl,
    pressNamedControl,
    pressFirstRow: () => page.getByRole('cell').first().click(),
    waitForText: key => page.getByText(t(key)).first().waitFor(),
    async chooseCsvFile(buttonLabelKey, lines) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressControl('button', buttonLabelKey),
      ]);
      await fileChooser.setFiles({
        name: 'receipts.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(lines.join('\n')),
      });
    },
    /** One Escape may only lead back to a dialog's previous step. */
    async closeDialog() {
      if (await hasDialog()) {
        await expect(async () => {
          await page.keyboard.press('Escape');
          expect(await hasDialog()).toBe(false);
        }).toPass({ timeout: 10000 });
      }
    },
  };
}

module.exports = { createAppDriver };
