const crypto = require('node:crypto');
const { times } = require('lodash');

/** Returns the `open` function that presses the controls of `role` with the given label keys. */
function pressControls(role, ...labelKeys) {
  return async app => {
    for (const labelKey of labelKeys) {
      await app.pressControl(role, labelKey);
    }
  };
}

const pressTabs = (...labelKeys) => pressControls('tab', ...labelKeys);
const pressButton = labelKey => pressControls('button', labelKey);
const pressFirstRow = app => app.pressFirstRow();

/** Chooses a file of new receipts, of which one has an invalid total. */
async function chooseImportFile(app, { storeName }) {
  const prefix = crypto.randomInt(1000, 10000);
  const lines = [
    'Receipt,Date,Total,Register,Cashier',
    ...times(
      20,
      index => `${prefix}-${index},2020-03-17 10:${index + 10},23.90,1,Kim`,
    ),
    `${prefix}-20,2020-03-17 11:00,unknown,2,Kim`,
  ];
  await app.pressControl('button', 'import.file.store');
  await app.pressNamedControl('radio', storeName);
  await app.pressControl('radio', 'import.kinds.pos');
  await app.chooseCsvFile('import.file.choose', lines);
}

async function submitImport(app) {
  await app.pressControl('button', 'import.submit', { count: 21 });
  await app.waitForText('import.result.doneTitle');
}

/**
 * `open(app, dataset)` leads from `parent` to the screen; without `parent`, from any screen.
 * `requires` names the dataset field without which the screen cannot open. `isStatic` marks a
 * screen that loads nothing, and `isInitial` the one that loads as the app starts. Screens with
 * the same `tab` follow each other without a restart.
 */
const SCREENS = [
  {
    name: 'sign-in',
    isSignedOut: true,
    isStatic: true,
    open: app => app.waitForText('signIn.subtitle'),
  },
  ...Object.entries({
    'create-organisation': 'createOrganisation.title',
    'redeem-invitation': 'redeemInvitation.title',
    'forgot-password': 'forgotPassword.title',
  }).map(([name, labelKey]) => ({
    name,
    parent: 'sign-in',
    isStatic: true,
    open: pressButton(labelKey),
  })),

  {
    name: 'store-list',
    tab: 'stores',
    isInitial: true,
    open: pressTabs('tabs.stores'),
  },
  {
    name: 'new-store',
    parent: 'store-list',
    isStatic: true,
    open: pressButton('stores.add'),
  },
  {
    name: 'dashboard',
    parent: 'store-list',
    requires: 'storeName',
    open: (app, { storeName }) => app.pressNamedControl('button', storeName),
  },
  ...Object.entries({
    transactions: 'transactions.title',
    video: 'video.title',
    'store-setup': 'storeSetup.title',
    'heat-map': 'heatMap.title',
  }).map(([name, labelKey]) => ({
    name,
    parent: 'dashboard',
    open: pressButton(labelKey),
  })),
  {
    name: 'area-editor',
    parent: 'heat-map',
    requires: 'areaName',
    open: pressButton('areaEditor.title'),
  },

  { name: 'trend', tab: 'analytics', open: pressTabs('tabs.analytics') },
  ...Object.entries({
    year: 'year.title',
    ranking: 'ranking.title',
    'peak-hours': 'peakHours.title',
  }).map(([name, labelKey]) => ({
    name,
    tab: 'analytics',
    requires: 'storeName',
    open: pressTabs('tabs.analytics', labelKey),
  })),
  {
    name: 'peak-hours-sales',
    parent: 'peak-hours',
    isStatic: true,
    open: pressControls('radio', 'metrics.sales'),
  },
  { name: 'events', open: pressTabs('tabs.events') },
  {
    name: 'event-effect',
    parent: 'events',
    requires: 'eventName',
    open: (app, { eventName }) => app.pressNamedControl('button', eventName),
  },
  { name: 'tips', open: pressTabs('tabs.tips') },
  { name: 'account', isStatic: true, open: pressTabs('tabs.account') },

  ...Object.entries({
    members: 'manage.members',
    'store-groups': 'manage.storeGroups',
    rules: 'manage.rules',
    'api-keys': 'manage.apiKeys',
    'data-health': 'manage.dataHealth',
    import: 'manage.import',
  }).map(([name, labelKey]) => ({
    name,
    tab: 'manage',
    open: pressTabs('tabs.manage', labelKey),
  })),
  {
    name: 'import-columns',
    parent: 'import',
    isStatic: true,
    open: chooseImportFile,
  },
  {
    name: 'import-result',
    parent: 'import-columns',
    isStatic: true,
    open: submitImport,
  },
];

/** The `open` functions of each screen's dialogs and panels. */
const DIALOGS_BY_SCREEN = {
  transactions: { receipt: pressFirstRow },
  video: { 'edit-clip': pressButton('video.edit') },
  'store-setup': {
    currency: pressButton('storeSetup.currency'),
    delete: pressButton('storeSetup.delete'),
  },
  'heat-map': {
    area: (app, { areaName }) => app.pressNamedControl('button', areaName),
  },
  'area-editor': {
    area: (app, { areaName }) => app.pressNamedControl('radio', areaName),
  },
  trend: { 'date-range': pressButton('dateRange.title') },
  events: { form: pressButton('events.add') },
  tips: { 'store-picker': pressButton('storePicker.title') },
  account: {
    password: pressButton('account.changePassword'),
    'delete-organisation': pressButton('account.deleteOrganisation'),
  },
  members: { invite: pressButton('members.invite') },
  'store-groups': { form: pressButton('storeGroups.add') },
  rules: {
    threshold: app =>
      app.pressControl('button', 'rules.editThreshold', {
        name: app.t('rules.kinds.dwellDrop.name'),
      }),
  },
  'api-keys': { form: pressButton('apiKeys.add'), details: pressFirstRow },
  'data-health': {
    details: pressFirstRow,
    async delete(app) {
      await app.pressFirstRow();
      await app.pressControl('button', 'dataHealth.deleteData');
    },
  },
};

/** Lists the screens in the order of capture, each followed by its dialogs. */
function listScreens() {
  return SCREENS.flatMap(screen => [
    screen,
    ...Object.entries(DIALOGS_BY_SCREEN[screen.name] ?? {}).map(
      ([name, open]) => ({
        name: `${screen.name}-${name}`,
        parent: screen.name,
        isDialog: true,
        open,
      }),
    ),
  ]);
}

/** Returns the ancestors of `screen`, outermost first, and then `screen`. */
function getScreenPath(screen) {
  const parent = SCREENS.find(({ name }) => name === screen.parent);
  return parent ? [...getScreenPath(parent), screen] : [screen];
}

module.exports = { getScreenPath, listScreens };
