import {
  importFields,
  spellingsOf,
  type ColumnMapping,
  type ImportField,
  type ImportKind,
} from '@mohur/contract';

/** Where a file has two headings of one field, the earlier in its list wins. */
const knownHeadings: Record<ImportKind, Partial<Record<ImportField, string[]>>> = {
  menu: {
    name: ['Item Name', 'Product Name', 'Name', 'Title', 'Product', 'Item', 'Ad', 'Məhsul', 'Məhsulun adı'],
    price: ['Price', 'Variant Price', 'Default Price', 'Unit Price', 'Qiymət'],
    category: ['Category', 'Categories', 'Type', 'Product Type', 'Product Category', 'Kateqoriya'],
    description: ['Description', 'Body', 'Təsvir'],
    size: ['Size', 'Variation Name', 'Option 1 Value', 'Variation', 'Variant', 'Ölçü'],
    secondOption: ['Option 2 Value'],
    thirdOption: ['Option 3 Value'],
    optionName: ['Option 1 Name', 'Option Name 1', 'Option Name', 'Seçimin adı'],
    handle: ['Handle', 'URL Handle', 'Mohur ID'],
  },
  customers: {
    name: ['Name', 'Full Name', 'Customer Name', 'Display Name', 'Customer', 'Ad', 'Ad Soyad', 'Müştəri'],
    firstName: ['First Name', 'Given Name'],
    lastName: ['Last Name', 'Surname', 'Family Name', 'Soyad'],
    phone: ['Phone', 'Phone Number', 'Mobile', 'Mobile Phone', 'Telephone', 'Telefon', 'Telefon nömrəsi'],
    stamps: ['Opening Stamps', 'Stamps', 'Möhür', 'Möhürlər', 'Möhür sayı'],
    customerId: ['Mohur ID'],
  },
};

function plain(heading: string) {
  const [spelling = ''] = spellingsOf(heading);
  return spelling.replace(/[^\p{L}\p{N}]/gu, '');
}

/** `Price [Old Town]` and `Body (HTML)` are `Price` and `Body`. */
const withoutRemark = (heading: string) => heading.replace(/[[(].*/s, '');

export function recogniseHeadings(kind: ImportKind, headings: string[]): ColumnMapping {
  const whole = headings.map(plain);
  const shortened = headings.map(withoutRemark).map(plain);
  const headingLike = (known: string) => headings[whole.indexOf(known)] ?? headings[shortened.indexOf(known)];

  const mapping: ColumnMapping = {};
  for (const field of importFields[kind]) {
    const heading = knownHeadings[kind][field]?.map(plain).map(headingLike).find(Boolean);
    if (heading) mapping[field] = heading;
  }
  return mapping;
}
