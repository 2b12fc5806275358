import { z } from 'zod';
import { flag, id, text } from './values';

export const importErrors = {
  import_too_large: { status: 413, message: 'Choose a file of at most 10 MB.' },
  import_too_many_rows: { status: 413, message: 'A file may have at most 50,000 rows. Split it into parts.' },
  import_workbook_too_large: {
    status: 413,
    message: 'This workbook is too large once unpacked. Save the sheet as "CSV UTF-8" and choose that.',
  },
  import_workbook_unreadable: {
    status: 422,
    message: 'This file can\'t be opened as a workbook. Save it again as .xlsx or "CSV UTF-8".',
  },
  import_not_utf8: {
    status: 422,
    message: 'This file isn\'t UTF-8 text. In your spreadsheet, choose Save As, then "CSV UTF-8" or .xlsx.',
  },
  import_row_broken: {
    status: 422,
    message: "Row {{row}} can't be read. Look there for a quotation mark that isn't closed.",
  },
  import_no_table: {
    status: 422,
    message: 'This file has no table. It needs a row of column headings with rows beneath it.',
  },
  import_column_unknown: { status: 422, message: 'The file has no column named "{{column}}".' },
  import_needs_name: { status: 422, message: 'Choose the column that holds the name.' },
  import_needs_price: { status: 422, message: 'Choose the column that holds the price.' },
  import_needs_phone: { status: 422, message: 'Choose the column that holds the phone number.' },
  import_needs_program: { status: 422, message: 'Choose the programme that the opening stamps belong to.' },
  import_needs_branch: { status: 409, message: 'Add a branch before you import a menu.' },
  import_too_many_rewards: {
    status: 422,
    message: 'These stamps would earn over 100,000 rewards. Check that the column holds stamps, not points.',
  },
};

export const importLimits = {
  bytes: 10 * 1024 * 1024,
  rows: 50_000,
  openingStamps: 200,
  rewards: 100_000,
  examples: 50,
};

export const importKinds = ['menu', 'customers'] as const;
export type ImportKind = (typeof importKinds)[number];
export const importParams = z.object({ kind: z.enum(importKinds) });

export const importFields = {
  menu: [
    'name',
    'price',
    'category',
    'description',
    'size',
    'secondOption',
    'thirdOption',
    'optionName',
    'handle',
  ],
  customers: ['name', 'firstName', 'lastName', 'phone', 'stamps', 'customerId'],
} as const;
export type ImportField = (typeof importFields)[ImportKind][number];

/** The heading of the column that holds each field. Null leaves a field out, though its heading is known. */
const columnMapping = z.partialRecord(
  z.enum([...importFields.menu, ...importFields.customers]),
  text(200).nullable(),
);
export type ColumnMapping = z.infer<typeof columnMapping>;

export function missingColumn(kind: ImportKind, mapping: ColumnMapping) {
  if (!mapping.name && !mapping.firstName && !mapping.lastName) return 'import_needs_name';
  if (kind === 'menu' && !mapping.price) return 'import_needs_price';
  if (kind === 'customers' && !mapping.phone) return 'import_needs_phone';
  return null;
}

/** A multipart field is text. What isn't JSON is left as it is, for the schema to refuse. */
function fromJson(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

export const importOptions = z.object({
  mapping: z.preprocess(fromJson, columnMapping).optional(),
  dryRun: flag.default(false),
  programId: id.optional(),
});
export type ImportOptions = z.infer<typeof importOptions>;

export const importColumnsSchema = z.object({
  columns: z.array(z.object({ heading: z.string(), example: z.string() })),
  mapping: columnMapping,
});
export type ImportColumns = z.infer<typeof importColumnsSchema>;

export const skipReasons = [
  'extra_cells',
  'duplicate_row',
  'total_row',
  'name_missing',
  'name_ambiguous',
  'text_too_long',
  'price_missing',
  'price_variable',
  'price_invalid',
  'price_ambiguous',
  'price_below_options',
  'too_many_options',
  'phone_missing',
  'phone_invalid',
  'stamps_invalid',
  'card_in_use',
] as const;
export type SkipReason = (typeof skipReasons)[number];

const skippedRowSchema = z.object({
  /** As a spreadsheet numbers it: from 1, with titles, headings and empty rows counted. */
  row: z.int(),
  reason: z.enum(skipReasons),
  /** The cell that couldn't be read. */
  value: z.string().optional(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

/** `created`, `updated` and `unchanged` count products or customers, which may take several rows each. */
export const importResultSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.array(skippedRowSchema),
  openingStamps: z.int().optional(),
  rewards: z.int().optional(),
  /** In a dry run, the first names of each kind. */
  examples: z.object({ created: z.array(z.string()), updated: z.array(z.string()) }).optional(),
});
export type ImportResult = z.infer<typeof importResultSchema>;
