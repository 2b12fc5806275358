import type { ImportKind } from '@mohur/contract';
import Papa from 'papaparse';
import { Refusal } from '../../support/refusal';
import { cleanCell, excerpt } from './cells';
import { textSlices } from './file-text';
import { recogniseHeadings } from './headings';
import { paced } from './pacing';

const delimiters = [',', ';', '\t', '|'];
const sample = { bytes: 64 * 1024, rows: 30 };
const mostColumns = 500;

interface Layout {
  delimiter: string;
  headingRow: number;
  headings: string[];
  firstRows: string[][];
}

const countFilled = (cells: string[]) => cells.filter(Boolean).length;

/** A mapping names a column by its heading, so an empty or repeated one gets the column's number. */
const madeDistinct = (headings: string[]) =>
  headings.map((heading, index) =>
    heading && headings.indexOf(heading) === index ? heading : `${heading} #${index + 1}`.trim(),
  );

function* possibleLayouts(text: string, kind: ImportKind) {
  for (const delimiter of delimiters) {
    const { data } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: sample.rows });
    const rows = data.map((cells) => cells.slice(0, mostColumns).map(cleanCell).map(excerpt));
    const fullest = Math.max(...rows.map(countFilled));

    for (const [index, cells] of rows.entries()) {
      if (countFilled(cells) < 2) continue;
      const known = Object.keys(recogniseHeadings(kind, cells)).length;
      const firstRows = rows.slice(index + 1);
      const isTitle = countFilled(cells) <= fullest / 2;
      yield {
        layout: { delimiter, headingRow: index + 1, headings: madeDistinct(cells), firstRows },
        // One known word may as well be a product's name or a title.
        knownHeadings: known > 1 ? known : 0,
        rowsBeneath: isTitle ? 0 : firstRows.filter((row) => row.length === cells.length).length,
      };
    }
  }
}

/** The headings are the row with the most known ones, or else the row that tops the longest table. */
export async function findLayout(csv: Buffer, kind: ImportKind): Promise<Layout> {
  const text = [...textSlices(csv.subarray(0, sample.bytes))].join('');
  const candidates = [];
  for await (const candidate of paced(possibleLayouts(text, kind))) candidates.push(candidate);

  const [best] = candidates.sort(
    (one, other) => other.knownHeadings - one.knownHeadings || other.rowsBeneath - one.rowsBeneath,
  );
  if (!best) throw new Refusal('import_no_table');
  return best.layout;
}
