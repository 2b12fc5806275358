import { customerFields, importLimits, type SkippedRow } from '@mohur/contract';
import { parsePhone } from '../../../support/phones';
import { excerpt } from '../cells';
import { paced } from '../pacing';
import type { TableRow } from '../table';

/** A customer as the file describes them. */
export interface Person {
  row: number;
  name: string;
  phone: string;
  stamps: number;
  /** Only our own export has it. */
  exportedId: string | undefined;
}

function nameOf({ name, firstName, lastName = '' }: TableRow) {
  // Beside a column of last names, "Name" may hold the whole name or only the first.
  const isWhole = name && (firstName || name.includes(lastName));
  return isWhole ? name : `${firstName ?? name ?? ''} ${lastName}`.trim();
}

function readPhone(cell: string, country: string) {
  const typed = cell.replace(/^['’]\s*/, '');
  // A spreadsheet's 9.94501E+11 has lost its last digits.
  if (/\de\+?\d/i.test(typed) || !customerFields.shape.phone.safeParse(typed).success) return null;
  return parsePhone(typed, country);
}

function readStamps(cell: string) {
  const stamps = /^\d+([.,]00?)?$/.test(cell) ? parseInt(cell, 10) : Infinity;
  return stamps <= importLimits.openingStamps ? stamps : null;
}

function readPerson(cells: TableRow, country: string): Person | SkippedRow {
  const { row, stamps: stampsCell = '0' } = cells;
  if (cells.hasExtraCells) return { row, reason: 'extra_cells' };
  const name = nameOf(cells).replace(/\s+/g, ' ');
  if (!name) return { row, reason: 'name_missing' };
  if (!customerFields.shape.displayName.safeParse(name).success) return { row, reason: 'text_too_long' };
  if (!cells.phone) return { row, reason: 'phone_missing' };

  const phone = readPhone(cells.phone, country);
  if (!phone) return { row, reason: 'phone_invalid', value: excerpt(cells.phone) };
  const stamps = readStamps(stampsCell.normalize('NFKC'));
  if (stamps === null) return { row, reason: 'stamps_invalid', value: excerpt(stampsCell) };
  return { row, name, phone, stamps, exportedId: cells.customerId };
}

/** One person for each phone number: the first row that has it. */
export async function gatherPeople(rows: TableRow[], country: string) {
  const people = new Map<string, Person>();
  const skipped: SkippedRow[] = [];

  for await (const row of paced(rows)) {
    const person = readPerson(row, country);
    if ('reason' in person) {
      skipped.push(person);
      continue;
    }
    if (people.has(person.phone)) skipped.push({ row: person.row, reason: 'duplicate_row' });
    else people.set(person.phone, person);
  }
  return { people: [...people.values()], skipped };
}
