import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { bodyOf, upload } from '../support';

export const csv = (...lines) => lines.join('\n');

export const sendMenu = (cafe, file, fields = {}) =>
  upload(cafe.owner, '/imports/menu', 'menu.csv', file, fields);

export const sendCustomers = (cafe, file, fields = {}) =>
  upload(cafe.owner, '/imports/customers', 'customers.csv', file, fields);

export async function readProducts(cafe) {
  const { categories } = await bodyOf(cafe.owner.get('/menu'));
  return categories.flatMap(({ name, products }) =>
    products.map((product) => ({ ...product, category: name.en })),
  );
}

/** What each size of each product costs, such as `Coffee / Latte / Large: 550`. */
export async function readPrices(cafe) {
  return (await readProducts(cafe)).flatMap(({ category, name, price, optionGroups: [sizes] }) =>
    sizes
      ? sizes.choices.map(
          (size) => `${category} / ${name.en} / ${size.name.en}: ${price + size.priceDifference}`,
        )
      : `${category} / ${name.en}: ${price}`,
  );
}

export const readCards = async (cafe) => (await bodyOf(cafe.owner.get('/cards'))).items;

export const exportText = (member, kind, query = {}) => bodyOf(member.get(`/exports/${kind}`, query));

export const exportRows = async (member, kind, query = {}) =>
  Papa.parse(await exportText(member, kind, query), { header: true, skipEmptyLines: true }).data;

function cellXml(value, address) {
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

export function rowsXml(rows) {
  const cellsXml = (cells, row) =>
    cells.map((value, column) => cellXml(value, `${'ABCDEF'[column]}${row}`)).join('');
  return rows.map((cells, index) => `<row r="${index + 1}">${cellsXml(cells, index + 1)}</row>`).join('');
}

/** The least that makes an XLSX file. */
export function workbook(sheetData) {
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relationships}"><sheets><sheet name="One" sheetId="1" r:id="one"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="one" Type="${relationships}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${sheetData}</sheetData></worksheet>`),
  });
}
