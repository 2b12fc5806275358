import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { bodyOf, createCafe, upload } from '../support';
import { csv, readPrices, rowsXml, sendCustomers, sendMenu, workbook } from './support';

const cleanPrices = ['Other / Şəkərbura: 250', 'Other / Tea: 120000'];

it.each([
  ['semicolons and decimal commas', 'Name;Price\nŞəkərbura;2,50\nTea;1.200,00'],
  ['tabs', 'Name\tPrice\nŞəkərbura\t2.5\nTea\t1200'],
  ['a byte-order mark and Windows line ends', '\ufeffName,Price\r\nŞəkərbura,2.50\r\nTea,1200\r\n'],
  ['headings in another case', ' NAME ,price\nŞəkərbura,2.50\nTea,1200'],
  ['Azerbaijani headings', 'AD,QİYMƏT\nŞəkərbura,2.50\nTea,1200'],
  ['empty rows', '\nName,Price\n\nŞəkərbura,2.50\n,\nTea,1200\n\n'],
  ['a title above the headings', 'Our menu, spring, 2027\n\nName;Price\nŞəkərbura;2,50\nTea;1200'],
  ["the currency's sign or code", 'Name,Price (AZN)\nŞəkərbura,₼2.50\nTea,1 200 AZN'],
])('reads a file with %s as the clean one', async (_form, file) => {
  const cafe = await createCafe();

  const result = await bodyOf(sendMenu(cafe, file));

  expect(result.skipped).toEqual([]);
  expect(await readPrices(cafe)).toEqual(cleanPrices);
});

it.each([
  ['Windows-1252 text', Buffer.from('Name,Price\nCafé,2', 'latin1'), 'import_not_utf8'],
  ['UTF-16 text', Buffer.from('Name,Price\nTea,2', 'utf16le'), 'import_not_utf8'],
  ['an empty file', '', 'import_no_table'],
  ['a file without prices', 'Name,Category\nTea,Drinks', 'import_needs_price'],
  ['a file of over 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), 'import_too_large'],
  ['a row without an end', `Name,Price\nTea,2\n${','.repeat(1_000_000)}`, 'import_row_broken'],
])('refuses %s, and names the cause', async (_form, file, code) => {
  const response = await sendMenu(await createCafe(), file);

  expect(response.body.code).toBe(code);
});

it('names the row where a quotation mark is left open', async () => {
  const response = await sendMenu(await createCafe(), csv('Name,Price', 'Tea,2', '"Latte,4', 'Mocha,5'));

  expect(response.body).toMatchObject({ code: 'import_row_broken', details: { row: 3 } });
});

it('reads quoted cells all through a long file', async () => {
  const rows = Array.from(
    { length: 3000 },
    (_, index) => `"Cake ""${index}""","${'ə,\n'.repeat(40)}","2,50"`,
  );

  const result = await bodyOf(
    sendMenu(await createCafe(), csv('Name,Description,Price', ...rows), { dryRun: true }),
  );

  expect(result).toMatchObject({ created: 3000, skipped: [] });
});

it('refuses a file of over 50,000 rows', async () => {
  const response = await sendCustomers(
    await createCafe(),
    `Name,Phone\n${'Aysel,0552000000\n'.repeat(50_001)}`,
  );

  expect([response.status, response.body.code]).toEqual([413, 'import_too_many_rows']);
});

it('numbers a skipped row as a spreadsheet does', async () => {
  const file = csv('Menu', '', 'Name,Description,Price', 'Tea,"Two\nlines",2', '', 'Latte,,');

  const result = await bodyOf(sendMenu(await createCafe(), file));

  expect(result.skipped).toEqual([{ row: 6, reason: 'price_missing' }]);
});

it('counts Windows line ends rightly all through a long file', async () => {
  const file = `Name,Price\r\nTea,2\r\n${'\r\n'.repeat(20_000)}Latte,`;

  const result = await bodyOf(sendMenu(await createCafe(), file));

  expect(result.skipped).toEqual([{ row: 20_003, reason: 'price_missing' }]);
});

describe('columns', () => {
  const russian = csv('Меню', 'Товар;Цена;Цена', 'Чай;1,50;2,50');

  it('lists them with an example each, though none is recognised', async () => {
    const { owner } = await createCafe();

    const answer = await bodyOf(upload(owner, '/imports/menu/columns', 'menu.csv', russian));

    expect(answer).toEqual({
      mapping: {},
      columns: [
        { heading: 'Товар', example: 'Чай' },
        { heading: 'Цена', example: '1,50' },
        { heading: 'Цена #3', example: '2,50' },
      ],
    });
  });

  it("follows the person's match", async () => {
    const cafe = await createCafe();

    await sendMenu(cafe, russian, { mapping: JSON.stringify({ name: 'Товар', price: 'Цена #3' }) });

    expect(await readPrices(cafe)).toEqual(['Other / Чай: 250']);
  });

  it('leaves out a recognised column when told to', async () => {
    const cafe = await createCafe();

    await sendMenu(cafe, csv('Name,Type,Price', 'Tea,Physical,2'), { mapping: '{"category": null}' });

    expect(await readPrices(cafe)).toEqual(['Other / Tea: 200']);
  });

  it.each([
    ['{"price": "Cost"}', 'import_column_unknown'],
    ['{"colour": "Name"}', 'invalid_input'],
    ['not JSON', 'invalid_input'],
  ])('refuses the match %s', async (mapping, code) => {
    const response = await sendMenu(await createCafe(), csv('Name,Price', 'Tea,2'), { mapping });

    expect([response.status, response.body.code]).toEqual([422, code]);
  });
});

describe('workbooks', () => {
  // The converter is a process of its own, which Vitest doesn't compile.
  beforeAll(() => void vi.stubEnv('NODE_OPTIONS', '--import=tsx'));
  afterAll(() => void vi.unstubAllEnvs());

  it('reads numbers as the spreadsheet shows them', async () => {
    const cafe = await createCafe();

    await bodyOf(
      sendMenu(cafe, workbook(rowsXml([['Menu'], [], ['Name', 'Price'], ['Şəkərbura', 1.1 * 3]]))),
    );

    expect(await readPrices(cafe)).toEqual(['Other / Şəkərbura: 330']);
  });

  it('refuses a damaged one', async () => {
    const response = await sendMenu(await createCafe(), workbook(rowsXml([['Name', 'Price']])).slice(0, 100));

    expect(response.body.code).toBe('import_workbook_unreadable');
  });

  it('refuses a small one that unpacks to something huge', async () => {
    const response = await sendMenu(await createCafe(), workbook(' '.repeat(140_000_000)));

    expect([response.status, response.body.code]).toEqual([413, 'import_workbook_too_large']);
  });
});

it.each(['/imports/menu', '/imports/customers', '/imports/menu/columns'])(
  'keeps %s from managers',
  async (path) => {
    const { manager } = await createCafe();

    const response = await upload(manager, path, 'file.csv', csv('Name,Price,Phone', 'Tea,2,0552000000'));

    expect(response.status).toBe(403);
  },
);
