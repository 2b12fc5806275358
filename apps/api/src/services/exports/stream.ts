import { Readable } from 'node:stream';
import type { ExportKind, ExportQuery } from '@mohur/contract';
import Papa from 'papaparse';
import type { Context } from '../../context';
import { branchesInView, type Member } from '../../support/access';
import { analyticsSheet } from './analytics';
import { customerSheet } from './customers';
import { menuSheet } from './menu';
import { orderSheet } from './orders';
import { reservationSheet } from './reservations';
import { responseSheet } from './responses';
import type { ExportScope, Sheet } from './sheet';
import { exportWording } from './wording';

const sheets: Record<ExportKind, (scope: ExportScope) => Sheet> = {
  customers: customerSheet,
  menu: menuSheet,
  orders: orderSheet,
  reservations: reservationSheet,
  responses: responseSheet,
  analytics: analyticsSheet,
};

// Without it, Excel reads the file in the computer's own code page.
const byteOrderMark = '\ufeff';

// Apostrophes that a text starts with are matched too, so an import can always take exactly one off.
const formulaStart = /^'*[=+\-@\t\r]/;

async function* toCsv(sheet: Sheet) {
  yield byteOrderMark;
  for await (const rows of sheet)
    if (rows.length > 0) yield `${Papa.unparse(rows, { escapeFormulae: formulaStart })}\r\n`;
}

export function streamExport(context: Context, member: Member, kind: ExportKind, query: ExportQuery) {
  const branchIds = branchesInView(member, query.branchId);
  const sheet = sheets[kind]({ ...query, context, member, branchIds, words: exportWording[query.language] });
  return Readable.from(toCsv(sheet), { objectMode: false });
}
