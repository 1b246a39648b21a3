import { formatCsv, getCsvDialect } from './formatCsv';

test.each([
  ['=1+1', `"'=1+1"`],
  ['-1+A1', `"'-1+A1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['-3.5', '-3.5'],
  ['a,b', '"a,b"'],
])('writes the cell %s as %s', async (cell, expected) => {
  expect(await formatCsv([[cell]], getCsvDialect('en-GB'))).toBe(
    `\ufeff${expected}\r\n`,
  );
});

test.each([
  ['en-US', 'St. Mary,12345.67,-3.5,,0'],
  ['de-DE', 'St. Mary;12345,67;-3,5;;0'],
  ['fr-FR', 'St. Mary;12345,67;-3,5;;0'],
  ['de-CH', 'St. Mary;12345.67;-3.5;;0'],
  ['es-MX', 'St. Mary,12345.67,-3.5,,0'],
])('writes a row for %s as %s', async (locale, expected) => {
  const row = ['St. Mary', 12345.67, -3.5, null, 0];

  expect(await formatCsv([row], getCsvDialect(locale))).toBe(
    `\ufeff${expected}\r\n`,
  );
});
