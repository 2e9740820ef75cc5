import Papa from 'papaparse';
import type { Application } from '../../../src/domain/application';
import { serializeCsv } from '../../../src/domain/backup/csv';
import type { Product } from '../../../src/domain/product';
import { buildApplication, buildHistory, buildProduct } from '../../builders/records';

function buildCsv(applications: Application[], products: Product[] = []) {
  const productsById = new Map(products.map(product => [product.id, product]));
  return serializeCsv(buildHistory(applications), productsById);
}

function parseRows(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, newline: '\r\n' }).data;
}

it('writes a byte order mark, a header and a row with every field', async () => {
  const product = buildProduct({ name: 'Crème', brand: 'Acme' });
  const application = buildApplication({
    appliedAt: '2027-06-15T08:05',
    spf: 50,
    areas: ['face', 'neck'],
    productId: product.id,
    note: 'Said "hi"',
    source: 'watch',
  });

  expect(await buildCsv([application], [product])).toBe(
    '\uFEFFDate,Time,SPF,Areas,Product,Brand,Note,Source,Timestamp\r\n' +
      '2027-06-15,08:05,50,"face, neck",Crème,Acme,"Said ""hi""",watch,2027-06-15T08:05:00+01:00',
  );
});

it('orders the rows oldest first', async () => {
  const times = ['2027-06-15T09:00', '2027-06-14T17:00', '2027-06-15T08:00'];

  const rows = parseRows(await buildCsv(times.map(appliedAt => buildApplication({ appliedAt }))));

  expect(rows.map(row => row.Time)).toEqual(['17:00', '08:00', '09:00']);
});

it('omits deleted applications', async () => {
  expect(parseRows(await buildCsv([buildApplication({ deleted: true })]))).toEqual([]);
});

it('writes Date and Time in the current time zone, and Timestamp as logged', async () => {
  const application = buildApplication({ appliedAt: '2027-06-15T20:00' });
  setTimeZone('Asia/Tokyo');

  expect(parseRows(await buildCsv([application]))).toMatchObject([
    { Date: '2027-06-16', Time: '04:00', Timestamp: '2027-06-15T20:00:00+01:00' },
  ]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '\t=1+1', '\n=1+1', '=1+1\nsecond line'])(
  'keeps the note %j as text with a leading apostrophe',
  async note => {
    expect(parseRows(await buildCsv([buildApplication({ note })]))).toMatchObject([
      { Note: `'${note}` },
    ]);
  },
);

it.each(['Beach\n=1+1', 'Beach\r\n=1+1', 'Beach,=1+1', 'Beach",=1+1'])(
  'keeps the note %j in one cell',
  async note => {
    expect(parseRows(await buildCsv([buildApplication({ note })]))).toMatchObject([{ Note: note }]);
  },
);

it('keeps a product name and a brand that look like formulas as text', async () => {
  const product = buildProduct({ name: '=A1', brand: '+Sun' });

  const rows = parseRows(await buildCsv([buildApplication({ productId: product.id })], [product]));

  expect(rows).toMatchObject([{ Product: "'=A1", Brand: "'+Sun" }]);
});

it('writes every row of a history that is longer than one chunk', async () => {
  const applications = Array.from({ length: 600 }, (_, index) =>
    buildApplication({ appliedAt: new Date(2025, 0, 1 + index, 9).toISOString() }),
  );

  const csv = buildCsv(applications);
  await jest.runAllTimersAsync();

  expect(parseRows(await csv).map(row => row.Timestamp)).toEqual(
    applications.map(({ appliedAt }) => appliedAt),
  );
});
