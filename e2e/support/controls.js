function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function openManageSection(page, name) {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('tab', { name }).click();
}

module.exports = { getButton, openManageSection };
