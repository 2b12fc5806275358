import axios from 'axios';
import {
  bodyOf,
  createCafe,
  createCafeWithMenu,
  createOrder,
  createProgram,
  openApp,
  pickedFile,
  screen,
  startNetwork,
  tap,
  waitFor,
} from './support';

function openWithFile(cafe, contents, overrides = {}) {
  const pickSpreadsheet = async () => pickedFile('old-till.csv', 'text/csv', Buffer.from(contents));
  return openApp(cafe.owner, '/imports', { documents: { pickSpreadsheet }, ...overrides });
}

describe('import', () => {
  const menu = 'Name,Price\nTea,2\nNuts,variable\nScone,3';

  it("previews a menu with each skipped row's number and reason", async () => {
    await openWithFile(await createCafe(), menu);

    await tap('Choose a file');
    await tap('Preview');

    expect(await screen.findByLabelText('New: 2')).toBeOnTheScreen();
    expect(await screen.findByText('Row 3 · variable')).toBeOnTheScreen();
    expect(screen.getByText('Its price is set at the till. Give it a fixed one.')).toBeOnTheScreen();
  });

  it('lets the owner match headings that it does not know', async () => {
    await openWithFile(await createCafe(), 'Товар;Цена\nЧай;2,50');

    await tap('Choose a file');
    await tap(/^Name/);
    await tap(/Товар/, 'radio');
    await tap(/^Price/);
    await tap(/Цена/, 'radio');
    await tap('Preview');
    await tap('Import 1 product');
    await tap('Open the menu');

    expect(await screen.findByText('Чай')).toBeOnTheScreen();
  });

  it('reports what was imported when the first answer is lost', async () => {
    const { apiUrl, faults } = await startNetwork();
    await openWithFile(await createCafe(), menu, { apiUrl });
    await tap('Choose a file');
    await tap('Preview');
    await screen.findByLabelText('New: 2');

    faults.set('POST /imports/menu', 'lostAnswer');
    await tap('Import 2 products');
    await screen.findByRole('button', { name: 'Retry' });
    faults.clear();
    await tap('Retry');

    expect(await screen.findByText('2 added, 0 updated.')).toBeOnTheScreen();
  });

  it("says how to save a file that isn't UTF-8", async () => {
    await openWithFile(await createCafe(), Buffer.from('Name,Price\nCafé,2', 'latin1'));

    await tap('Choose a file');

    expect(await screen.findByText(/choose Save As, then "CSV UTF-8"/)).toBeOnTheScreen();
  });

  it('puts opening stamps in the history of a card of the chosen programme', async () => {
    const cafe = await createCafe();
    const { id: programId } = await createProgram(cafe, { name: 'Tea card' });
    await openWithFile(cafe, 'Name,Phone,Stamps\nRəşad,0552000001,3');

    await tap(/Customers/, 'radio');
    await tap('Choose a file');
    await tap(/Tea card/, 'radio');
    await tap('Preview');
    await tap('Import 1 customer');
    await tap('Open customer cards');
    await tap(/Rəşad/);

    expect(await screen.findByText('3 opening stamps')).toBeOnTheScreen();
    expect((await bodyOf(cafe.owner.get('/cards'))).items).toMatchObject([{ programId }]);
  });

  it('is closed to a manager', async () => {
    await openApp((await createCafe()).manager, '/imports');

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('hands the chosen file to the share sheet', async () => {
    const cafe = await createCafeWithMenu();
    await createOrder(cafe);
    const shareCsv = jest.fn(async () => undefined);
    await openApp(cafe.manager, '/exports', { documents: { shareCsv } });

    await tap(/Orders/, 'radio');
    await tap('7 days', 'radio');
    await tap('Export and share');

    await waitFor(() => expect(shareCsv).toHaveBeenCalled());
    const [name, { url, headers }] = shareCsv.mock.lastCall;
    expect(name).toMatch(/^orders-[\d-]+\.csv$/);
    expect(url).toContain('days=7');
    expect((await axios.get(url, { headers, proxy: false })).data).toContain('2 × Latte');
  });

  it("says so when the file can't be saved", async () => {
    const shareCsv = () => Promise.reject(new Error('No space left'));
    await openApp((await createCafe()).owner, '/exports', { documents: { shareCsv } });

    await tap('Export and share');

    expect(await screen.findByText(/Couldn't save the file/)).toBeOnTheScreen();
  });
});
