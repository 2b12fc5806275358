import { menuLimits, productFields, type SkippedRow, type SkipReason } from '@mohur/contract';
import { Refusal } from '../../../support/refusal';
import { excerpt, keyOf } from '../cells';
import { paced } from '../pacing';
import type { TableRow } from '../table';
import { priceReader, readDescription } from './values';

export interface Variation {
  row: number;
  /** Empty when the row names none. */
  size: string;
  price: number;
}

/** A product as the file describes it, over one row or several. */
export interface Listing {
  handle: string;
  name: string;
  category: string;
  descriptionCell: string;
  optionName: string;
  variations: Variation[];
}

export const tooManyProducts = () =>
  new Refusal('too_many_products', { details: { limit: menuLimits.products } });

/** A row without a name continues the product with its handle, or else, if it has a size, the one above. */
async function* withProductCells(rows: TableRow[]): AsyncGenerator<TableRow> {
  const namedRows = new Map<string | undefined, TableRow>();
  for await (const row of paced(rows)) {
    if (row.name) namedRows.set(row.handle, row);
    const { name, category, description, optionName } =
      (row.handle || row.size ? namedRows.get(row.handle) : row) ?? row;
    yield { ...row, name, category, description, optionName };
  }
}

const sizeOf = (row: TableRow) => [row.size, row.secondOption, row.thirdOption].filter(Boolean).join(' / ');

const hasLongName = (row: TableRow) =>
  [row.name, row.category, row.optionName, sizeOf(row)].some(
    (name = '') => name.length > menuLimits.nameLength,
  );

const isFitDescription = (cell: string) =>
  productFields.shape.description.safeParse({ en: readDescription(cell) }).success;

const totalWords = ['total', 'subtotal', 'grand total', 'sum', 'cəmi', 'yekun', 'итого', 'toplam'];

const isTotal = ({ name = '', handle, category, size }: TableRow) =>
  !handle && !category && !size && totalWords.includes(keyOf(name).replace(/:$/, ''));

function addRow(listings: Map<string, Listing>, row: TableRow, price: number): SkipReason | undefined {
  const { name, handle = '', category = '', description = '', optionName = '' } = row;
  if (!name) return 'name_missing';
  if (isTotal(row)) return 'total_row';
  if (hasLongName(row)) return 'text_too_long';

  const key = JSON.stringify([handle || keyOf(category), keyOf(name)]);
  const listing = listings.get(key) ?? {
    handle,
    name,
    category,
    optionName,
    descriptionCell: '',
    variations: [],
  };
  const size = sizeOf(row);
  if (listing.variations.length === menuLimits.choices) return 'too_many_options';
  if (listing.variations.some((variation) => keyOf(variation.size) === keyOf(size))) return 'duplicate_row';
  if (!listing.descriptionCell && !isFitDescription(description)) return 'text_too_long';

  listing.descriptionCell ||= description;
  listing.variations.push({ row: row.row, size, price });
  listings.set(key, listing);
}

export async function gatherListings(rows: TableRow[], currency: string) {
  const readPrice = priceReader(currency);
  const listings = new Map<string, Listing>();
  const skipped: SkippedRow[] = [];

  for await (const row of withProductCells(rows)) {
    const price = row.hasExtraCells ? 'extra_cells' : readPrice(row.price);
    if (typeof price !== 'number') {
      skipped.push({ row: row.row, reason: price, value: row.price && excerpt(row.price) });
      continue;
    }
    const reason = addRow(listings, row, price);
    if (reason) skipped.push({ row: row.row, reason });
    if (listings.size > menuLimits.products) throw tooManyProducts();
  }
  return { listings: [...listings.values()], skipped };
}
