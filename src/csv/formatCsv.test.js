import { formatCsv } from './formatCsv';

test.each([
  ['=1+1', `"'=1+1"`],
  ['-1+A1', `"'-1+A1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['-3.5', '-3.5'],
  ['a,b', '"a,b"'],
])('writes the cell %s as %s', async (cell, expected) => {
  expect(await formatCsv([[cell]])).toBe(`\ufeff${expected}\r\n`);
});
