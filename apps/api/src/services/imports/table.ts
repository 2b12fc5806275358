import {
  importFields,
  importLimits,
  missingColumn,
  type ColumnMapping,
  type ImportColumns,
  type ImportField,
  type ImportKind,
  type ImportOptions,
} from '@mohur/contract';
import { Refusal } from '../../support/refusal';
import { cleanCell, keyOf } from './cells';
import { toUtf8Csv } from './file-text';
import { recogniseHeadings } from './headings';
import { findLayout } from './layout';
import { splitRows } from './split-rows';

export type ImportRequest = ImportOptions & { bytes: Buffer };

/** The cells that aren't empty, by field. */
export type TableRow = Partial<Record<ImportField, string>> & {
  row: number;
  /** As when `4,50` isn't quoted in a comma-separated file, and would be read as 4. */
  hasExtraCells: boolean;
};

export async function describeColumns(kind: ImportKind, { bytes }: ImportRequest): Promise<ImportColumns> {
  const { headings, firstRows } = await findLayout(await toUtf8Csv(bytes), kind);
  return {
    columns: headings.map((heading, index) => ({
      heading,
      example: firstRows.map((cells) => cells[index]).find(Boolean) ?? '',
    })),
    mapping: recogniseHeadings(kind, headings),
  };
}

function locateFields(kind: ImportKind, headings: string[], corrections?: ColumnMapping) {
  const mapping = { ...recogniseHeadings(kind, headings), ...corrections };
  const missing = missingColumn(kind, mapping);
  if (missing) throw new Refusal(missing, { fields: { mapping: missing }, details: { columns: headings } });

  return importFields[kind].flatMap((field) => {
    const column = mapping[field];
    if (!column) return [];
    const index = headings.includes(column)
      ? headings.indexOf(column)
      : headings.map(keyOf).indexOf(keyOf(column));
    if (index < 0) throw new Refusal('import_column_unknown', { details: { column } });
    return { field, index };
  });
}

const hasText = (cells: string[]) => cells.some((cell) => cell.trim());

export async function readTable(kind: ImportKind, { bytes, mapping }: ImportRequest) {
  const csv = await toUtf8Csv(bytes);
  const { delimiter, headingRow, headings } = await findLayout(csv, kind);
  const fields = locateFields(kind, headings, mapping);
  const rows: TableRow[] = [];

  function toTableRow(cells: string[], row: number) {
    const tableRow: TableRow = { row, hasExtraCells: hasText(cells.slice(headings.length)) };
    for (const { field, index } of fields) tableRow[field] = cleanCell(cells[index]) || undefined;
    return tableRow;
  }

  await splitRows(csv, delimiter, (cells, row) => {
    if (row <= headingRow || !hasText(cells)) return;
    if (rows.length === importLimits.rows) throw new Refusal('import_too_many_rows');
    rows.push(toTableRow(cells, row));
  });
  return rows;
}
