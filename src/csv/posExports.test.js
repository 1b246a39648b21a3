import { readLines } from '../../dev/testing/csv';

const readRows = async (lines, areaNames) =>
  (await readLines('pos', lines, areaNames)).rows;

test.each([
  'Receipt #;Date;Time;Total (EUR);Items;Till',
  'receipt_no;sale_date;sale_time;amount;item_count;register_id',
  'Bon-Nr.;Belegdatum;Uhrzeit;Gesamtbetrag;Anzahl Artikel;Kassennummer',
  'N° de ticket;Date;Heure;Montant TTC;Nombre d’articles;Caisse',
  'Nº de factura;Fecha;Hora;Importe total;Cantidad;Caja',
])('maps the header %s', async header => {
  expect(await readRows([header, '007;17.03.2025;09:21;23,90;2;1'])).toEqual([
    {
      row: 2,
      receiptNo: '007',
      time: '2025-03-17T09:21:00',
      total: '23.9',
      itemCount: '2',
      register: '1',
    },
  ]);
});

test('reads "Net Sales" as the line amount of a Square item export', async () => {
  const rows = await readRows([
    'Date,Time,Time Zone,Category,Item,Qty,SKU,Gross Sales,Discounts,Net Sales,Transaction ID,Payment ID',
    '2025-03-17,09:21:07,Berlin,Drinks,Tea,2.0,T1,$8.00,-$1.00,$7.00,abc,p1',
    '2025-03-17,09:21:07,Berlin,Food,Cake,1.0,C1,$5.00,$0.00,$5.00,abc,p1',
  ]);

  expect(rows[0]).toEqual({
    row: 2,
    receiptNo: 'abc',
    time: '2025-03-17T09:21:07',
    sku: 'T1',
    name: 'Tea',
    qty: '2',
    amount: '7',
  });
});

describe('a Shopify order export', () => {
  const lines = [
    'Name,Financial Status,Paid at,Subtotal,Total,Created at,Lineitem quantity,Lineitem name,Lineitem price,Id,Location',
    '#1001,paid,2025-03-18 08:00:00 +0100,13.00,15.47,2025-03-17 09:21:07 +0100,2,Tea,4.00,55,Harbor',
    '#1001,,,,,2025-03-17 09:21:07 +0100,1,Cake,5.00,,',
    '#1002,voided,,9.00,9.00,2025-03-17 09:30:00 +0100,1,Tea,4.00,56,Harbor',
    '#1002,,,,,2025-03-17 09:30:00 +0100,1,Cake,5.00,,',
  ];

  test('repeats the order’s values on its later lines', async () => {
    expect((await readRows(lines))[1]).toMatchObject({
      receiptNo: '#1001',
      time: '2025-03-17T09:21:07+01:00',
      total: '15.47',
      store: 'Harbor',
      name: 'Cake',
      amount: '5',
    });
  });

  test('leaves out every line of a voided order', async () => {
    expect((await readRows(lines)).map(row => row.row)).toEqual([2, 3]);
  });
});

test('counts a Lightspeed sale once', async () => {
  const rows = await readRows([
    'Date,Receipt Number,Line Type,Quantity,Subtotal,Total,Paid,Details,Register,Status,Sku',
    '2025-03-17 09:21:07,12,Sale,3,10,13,,2 X Tea + 1 X Cake,Main,CLOSED,',
    '2025-03-17 09:21:07,12,Sale Line,2,6,8,,Tea,,,T1',
    '2025-03-17 09:21:07,12,Sale Line,1,4,5,,Cake,,,C1',
    '2025-03-17 09:21:07,12,Payment,,,,13,Cash,,,',
  ]);

  expect(rows.map(row => row.amount)).toEqual(['8', '5']);
});

test('leaves out a voided line of a Toast item export', async () => {
  const rows = await readRows([
    'Order Id,Order #,Sent Date,Order Date,Menu Item,Gross Price,Net Price,Qty,Void?',
    '900,1,3/17/25 9:25 AM,3/17/25 9:21 AM,Tea,8.00,7.00,2,false',
    '900,1,3/17/25 9:25 AM,3/17/25 9:21 AM,Cake,5.00,5.00,1,true',
  ]);

  expect(rows).toEqual([
    {
      row: 2,
      receiptNo: '900',
      time: '2025-03-17T09:21:00',
      name: 'Tea',
      qty: '2',
      amount: '7',
    },
  ]);
});

test('leaves out a failed SumUp payment', async () => {
  const rows = await readRows([
    'Datum,Transaktions-ID,Status,Betrag inkl. MwSt.,Gebühr',
    '2025-03-17 09:21,T1,Fehlgeschlagen,8.00,0',
    '2025-03-17 09:22,T2,Erfolgreich,8.00,0.10',
  ]);

  expect(rows).toMatchObject([{ receiptNo: 'T2', total: '8' }]);
});

describe('a price column', () => {
  const header = 'Date,Transaction ID,Quantity,Description,Price (Gross)';

  test.each([
    ['grows with the quantity', '8.00'],
    ['is constant', '4.00'],
  ])('gives the line amount when it %s', async (_, price) => {
    const rows = await readRows([
      header,
      '2025-03-17,T1,1,Tea,4.00',
      `2025-03-17,T2,2,Tea,${price}`,
    ]);

    expect(rows[1].amount).toBe('8');
  });

  test('is left to the user when it may be per unit or per line', async () => {
    const { question } = await readLines('pos', [
      header,
      '2025-03-17,T2,2,Tea,8.00',
    ]);

    expect(question).toEqual({ code: 'missingField', field: 'total' });
  });

  test('counts weighed goods as one item', async () => {
    const [row] = await readRows([
      'ticket,date,qty,unit price',
      '1,2025-03-17,0.35,19.90',
    ]);

    expect(row).toMatchObject({ qty: '1', amount: '6.965' });
  });

  test('needs the quantity of its row', async () => {
    const [row] = await readRows([
      'ticket,date,qty,unit price',
      '1,2025-03-17,,19.90',
    ]);

    expect(row).toMatchObject({
      parseError: 'missingValue',
      parseErrorField: 'qty',
    });
  });
});

test('converts a total in cents', async () => {
  const [row] = await readRows([
    'id,created_at,total_cents',
    'a,2025-03-17,2390',
  ]);

  expect(row.total).toBe('23.9');
});

test('maps a file without a header', async () => {
  expect(await readRows(['1001,2025-03-17 09:21,23.90'])).toMatchObject([
    { row: 1, receiptNo: '1001', total: '23.9' },
  ]);
});

test('keeps a repeated receipt a duplicate rather than a second line', async () => {
  const rows = await readRows([
    'ticket,date,amount',
    '1,2025-03-17,5.00',
    '1,2025-03-17,5.00',
  ]);

  expect(rows[1]).toEqual({
    row: 3,
    receiptNo: '1',
    time: '2025-03-17',
    total: '5',
  });
});

test.each([
  [['Toys'], 'Toys'],
  [[], undefined],
])(
  'with the areas %j, reads a category as the area %s',
  async (areaNames, expected) => {
    const [row] = await readRows(
      ['ticket,date,total,category', '1,2025-03-17,5,toys'],
      areaNames,
    );

    expect(row.area).toBe(expected);
  },
);

test('rejects a receipt number that a spreadsheet has rounded', async () => {
  const [row] = await readRows([
    'ticket,date,total',
    '1.23457E+11,2025-03-17,5',
  ]);

  expect(row.parseError).toBe('roundedReceiptNo');
});

test('finds the receipt of a row whose number is shifted', async () => {
  const [row] = await readRows([
    'article,ticket,date,amount',
    'Tart, lemon,7003,2025-03-17,3.10',
    'Tea,7003,2025-03-17,2.00',
    'Tea,7004,2025-03-17,2.00',
  ]);

  expect(row).toMatchObject({
    parseError: 'tooManyCells',
    receiptNo: '7003',
    time: '2025-03-17',
  });
});

test('reads equal totals as line amounts when they are quantity times price', async () => {
  const rows = await readRows([
    'ticket,time,item,qty,unit price,total',
    '1,2025-03-17,Coffee,1,2.20,2.20',
    '1,2025-03-17,Tea,1,2.20,2.20',
  ]);

  expect(rows.map(row => [row.total, row.amount])).toEqual([
    [undefined, '2.2'],
    [undefined, '2.2'],
  ]);
});

test('asks for the quantity when an unknown number column is beside a unit price', async () => {
  const { question } = await readLines('pos', [
    'ticket,date,pezzi,price',
    '1,2025-03-17,3,2.00',
  ]);

  expect(question).toEqual({ code: 'missingField', field: 'qty' });
});

test('reads the only number column as the line amount', async () => {
  expect(
    await readRows(['ticket,date,price', '1,2025-03-17,2.00']),
  ).toMatchObject([{ amount: '2' }]);
});

test('rejects a refund that has a positive amount', async () => {
  const rows = await readRows([
    'Date,Receipt number,Receipt type,Net sales',
    '2025-03-17,1,Sale,9',
    '2025-03-17,2,Refund,9',
  ]);

  expect(rows.map(row => row.parseError)).toEqual([undefined, 'refund']);
});

test('leaves out a payout', async () => {
  const rows = await readRows([
    'Date,Type,Transaction ID,Amount',
    '2025-03-17,Sale,A,5',
    '2025-03-17,Payout,B,50',
  ]);

  expect(rows).toMatchObject([{ receiptNo: 'A' }]);
});
