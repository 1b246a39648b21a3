import { detectKind } from './detectKind';

test.each([
  ['InvoiceNo,InvoiceDate,Quantity,UnitPrice', 'pos'],
  ['Bon-Nr;Datum;Gesamt', 'pos'],
  ['ID,Record Date,Ins,Outs', 'traffic'],
  ['Date,Visitors,Transaction', null],
  ['ID,Date,Total', null],
])('the kind of "%s" is %s', (headerRow, expectedKind) => {
  expect(detectKind(headerRow.split(/[,;]/))).toBe(expectedKind);
});
