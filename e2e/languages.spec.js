const { addDays, getLocalDate, listDates } = require('../dev/seed/dates');
const { expect, test } = require('./support/fixtures');

test.use({ locale: 'de-DE', viewport: { width: 390, height: 844 } });

/** Creates an event on whose day the sales are 1,234.50, or 5.4%, above the usual 22,861. */
async function createEventWithLift(organisation) {
  const eventDate = addDays(getLocalDate(Date.now(), 'Europe/Berlin'), -2);
  const dates = listDates(addDays(eventDate, -28), eventDate);
  const store = await organisation.createStore();
  await organisation.importRows(
    store.id,
    'traffic',
    dates.map(date => ({ periodStart: `${date}T12:00`, visitorsIn: '400' })),
  );
  await organisation.importRows(
    store.id,
    'pos',
    dates.map(date => ({
      receiptNo: date,
      time: `${date}T12:00`,
      total: date === eventDate ? '24095.50' : '22861',
    })),
  );
  await organisation.api.post('/events', {
    name: 'Frühlingsfest',
    type: 'promotion',
    start: `${eventDate}T06:00:00Z`,
    end: `${eventDate}T18:00:00Z`,
    storeIds: [store.id],
  });
}

test('a tip on a German phone is a German sentence with German numbers', async ({
  page,
  organisation,
  openApp,
}) => {
  await createEventWithLift(organisation);
  await openApp();

  await page.getByRole('tab', { name: 'Verwalten' }).click();
  await page.getByRole('tab', { name: 'Regeln' }).click();
  await page
    .getByRole('button', { name: 'Schwelle für „Ereigniseffekt“ bearbeiten' })
    .click();
  await page.getByLabel('Prozent über der 4-Wochen-Basis').fill('5,3');
  await page.getByRole('button', { name: 'Speichern' }).click();
  await page.getByRole('tab', { name: 'Tipps' }).click();

  await expect(
    page.getByText(
      'Frühlingsfest hat den Umsatz gegenüber den Vorwochen um 5,4 % gesteigert, also um 1.234,50 €.',
    ),
  ).toBeVisible();
});

test('an invitation from a German phone is mailed in German', async ({
  signedInPage: page,
  organisation,
  mailbox,
}) => {
  const email = `neu@${organisation.hostname}.example`;

  await page.getByRole('tab', { name: 'Verwalten' }).click();
  await page.getByRole('tab', { name: 'Mitglieder' }).click();
  await page.getByRole('button', { name: 'Mitglied einladen' }).click();
  await page.getByRole('textbox', { name: 'E-Mail' }).fill(email);
  await page.getByRole('button', { name: 'Einladen', exact: true }).click();

  expect((await mailbox.waitForMail(email)).text).toContain(
    '„Einladung einlösen“',
  );
});
