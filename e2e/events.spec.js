const { addDays, getLocalDate, listDates } = require('../dev/seed/dates');
const { expect, test } = require('./support/fixtures');

const eventDate = addDays(getLocalDate(Date.now(), 'Europe/Berlin'), -2);

/** Imports 4 weeks of 400 visitors and sales of 1,000 a day, and then a day of 500 and 1,500. */
async function createStoreWithHistory(organisation) {
  const store = await organisation.createStore();
  const dates = listDates(addDays(eventDate, -28), eventDate);
  await organisation.importRows(
    store.id,
    'traffic',
    dates.map(date => ({
      periodStart: `${date}T12:00`,
      visitorsIn: date === eventDate ? '500' : '400',
    })),
  );
  await organisation.importRows(
    store.id,
    'pos',
    dates.map(date => ({
      receiptNo: date,
      time: `${date}T12:00`,
      total: date === eventDate ? '1500' : '1000',
    })),
  );
  return store;
}

function createEvent(organisation, name, stores) {
  return organisation.api.post('/events', {
    name,
    type: 'promotion',
    start: `${eventDate}T06:00:00Z`,
    end: `${eventDate}T18:00:00Z`,
    storeIds: stores.map(store => store.id),
  });
}

async function pickDate(page, label, date) {
  await page.getByRole('button', { name: label }).click();
  await page.getByRole('textbox', { name: label }).fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
}

test('acceptance check 8: a new promotion shows its traffic and sales lift against the 4-week baseline', async ({
  page,
  organisation,
  openApp,
}) => {
  await createStoreWithHistory(organisation);
  await openApp();

  await page.getByRole('tab', { name: 'Events' }).click();
  await page.getByRole('button', { name: 'New event' }).click();
  await page.getByLabel('Event name').fill('Spring Sale');
  await pickDate(page, 'Start date', eventDate);
  await pickDate(page, 'End date', eventDate);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('traffic-lift')).toContainText(
    /\+25\.0%.*500 vs\. baseline 400.*4 of 4 weeks/,
  );
  await expect(page.getByTestId('sales-lift')).toContainText(
    /\+50\.0%.*€1,500 vs\. baseline €1,000/,
  );
});

test('acceptance check 11: a deleted store leaves its events', async ({
  page,
  organisation,
  openApp,
}) => {
  const harborMall = await organisation.createStore();
  const altstadt = await organisation.createStore({ name: 'Altstadt' });
  await createEvent(organisation, 'Spring Sale', [harborMall, altstadt]);
  await createEvent(organisation, 'Mall anniversary', [harborMall]);
  await openApp();
  const sharedEventRow = page.getByRole('button', { name: /Spring Sale/ });
  await page.getByRole('tab', { name: 'Events' }).click();
  await expect(sharedEventRow).toContainText('2 stores');

  await page.getByRole('tab', { name: 'Stores' }).click();
  await page.getByRole('button', { name: /^Harbor Mall/ }).click();
  await page.getByRole('button', { name: 'Store setup' }).click();
  await page.getByRole('button', { name: 'Delete store' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete store' })
    .click();
  await page.getByRole('tab', { name: 'Events' }).click();

  await expect(sharedEventRow).toContainText('Altstadt');
  await expect(page.getByText('Mall anniversary')).toHaveCount(0);
});

test('a tip disappears when its threshold is raised to its lift', async ({
  page,
  organisation,
  openApp,
}) => {
  await createEvent(organisation, 'Spring Sale', [
    await createStoreWithHistory(organisation),
  ]);
  await openApp();
  await page.getByRole('tab', { name: 'Tips' }).click();
  await expect(
    page.getByText('Spring Sale lifted sales by 50%, or €500.00'),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Edit rules' }).click();
  await page
    .getByRole('button', { name: 'Edit the threshold of Event lift' })
    .click();
  await page.getByLabel('Percent above the 4-week baseline').fill('50');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'Tips' }).click();

  await expect(page.getByText('Nothing to report')).toBeVisible();
});

test('a marker on the trend chart opens the effect card', async ({
  page,
  organisation,
  openApp,
}) => {
  await createEvent(organisation, 'Spring Sale', [
    await createStoreWithHistory(organisation),
  ]);
  await openApp();

  await page.getByRole('tab', { name: 'Analytics' }).click();
  await page.getByRole('button', { name: 'Spring Sale' }).click();

  await expect(page.getByTestId('traffic-lift')).toContainText('+25.0%');
});

test('a merged marker lists its events', async ({
  page,
  organisation,
  openApp,
}) => {
  const store = await createStoreWithHistory(organisation);
  await createEvent(organisation, 'Spring Sale', [store]);
  await createEvent(organisation, 'Street fair', [store]);
  await openApp();

  await page.getByRole('tab', { name: 'Analytics' }).click();
  await page.getByRole('button', { name: '2 events' }).click();
  await page.getByRole('radio', { name: 'Street fair' }).click();

  await expect(
    page.getByRole('heading', { name: 'Street fair' }),
  ).toBeVisible();
});
