/** `daily` applies to every day that has no `[open, close]` pair of its own; null means closed. */
function createOpeningHours({ daily, saturday = daily, sunday = daily }) {
  return [sunday, daily, daily, daily, daily, daily, saturday].flatMap(
    (hours, weekday) =>
      hours ? { weekday, open: hours[0], close: hours[1] } : [],
  );
}

/**
 * Each profile holds a store's settings and the parameters of its generated data.
 * `dailyVisitors` is the traffic of an average day. A higher `priceSensitivity` makes expensive
 * products rarer.
 */
const DEMO_STORES = [
  {
    name: 'Harbor Mall',
    code: 'HM',
    timeZone: 'Europe/Berlin',
    openingHours: createOpeningHours({
      daily: ['09:00', '21:00'],
      sunday: ['11:00', '18:00'],
    }),
    locationType: 'shoppingCentre',
    dailyVisitors: 1300,
    yearlyGrowth: 0.07,
    conversionRate: 0.139,
    dwellSeconds: 760,
    priceSensitivity: 0.9,
    registerCount: 4,
  },
  {
    name: 'Riverside Park',
    code: 'RP',
    timeZone: 'Europe/Berlin',
    openingHours: createOpeningHours({
      daily: ['09:00', '20:00'],
      sunday: ['11:00', '18:00'],
    }),
    locationType: 'shoppingCentre',
    dailyVisitors: 680,
    yearlyGrowth: 0.02,
    conversionRate: 0.159,
    dwellSeconds: 980,
    priceSensitivity: 0.45,
    registerCount: 3,
  },
  {
    name: 'Canal Street',
    code: 'CN',
    timeZone: 'Europe/Amsterdam',
    openingHours: createOpeningHours({
      daily: ['09:00', '20:00'],
      sunday: ['11:00', '18:00'],
    }),
    locationType: 'cityCentre',
    dailyVisitors: 900,
    yearlyGrowth: 0.11,
    conversionRate: 0.15,
    dwellSeconds: 640,
    priceSensitivity: 0.95,
    registerCount: 3,
  },
  {
    name: 'Altstadt',
    code: 'AL',
    timeZone: 'Europe/Berlin',
    openingHours: createOpeningHours({
      daily: ['09:00', '19:00'],
      saturday: ['09:00', '15:00'],
      sunday: null,
    }),
    locationType: 'cityCentre',
    dailyVisitors: 620,
    yearlyGrowth: -0.04,
    conversionRate: 0.173,
    dwellSeconds: 700,
    priceSensitivity: 1,
    registerCount: 2,
  },
  {
    name: 'Central Station',
    code: 'CS',
    timeZone: 'Europe/Berlin',
    openingHours: createOpeningHours({
      daily: ['07:00', '22:00'],
      saturday: ['08:00', '22:00'],
      sunday: ['09:00', '21:00'],
    }),
    locationType: 'travel',
    dailyVisitors: 1200,
    yearlyGrowth: 0.05,
    conversionRate: 0.098,
    dwellSeconds: 310,
    priceSensitivity: 2.2,
    registerCount: 3,
  },
  {
    name: 'Airport Plaza',
    code: 'AP',
    timeZone: 'Europe/Berlin',
    openingHours: createOpeningHours({ daily: ['07:00', '22:00'] }),
    locationType: 'travel',
    dailyVisitors: 850,
    yearlyGrowth: 0.14,
    conversionRate: 0.088,
    dwellSeconds: 380,
    priceSensitivity: 1.5,
    registerCount: 2,
  },
].map(profile => ({ currency: 'EUR', ...profile }));

module.exports = { DEMO_STORES };
