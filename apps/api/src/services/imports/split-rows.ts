import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Papa from 'papaparse';
import { Refusal } from '../../support/refusal';
import { textSlices } from './file-text';

const longestRow = 256 * 1024;

/** Calls `onRow` for each row, letting other requests run in between. What it throws ends the reading. */
export function splitRows(
  csv: Buffer,
  delimiter: string,
  onRow: (cells: string[], row: number) => void,
): Promise<void> {
  const read = { rows: 0, characters: 0 };
  const brokenRow = () => new Refusal('import_row_broken', { details: { row: read.rows + 1 } });

  async function* slices() {
    let handedOver = 0;
    for (const slice of textSlices(csv)) {
      if (handedOver - read.characters > longestRow) throw brokenRow();
      handedOver += slice.length;
      yield slice;
      await nextTurn();
    }
  }

  const source = Readable.from(slices());
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(source, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta }) {
        if (errors.length > 0) throw brokenRow();
        read.rows += 1;
        read.characters = meta.cursor;
        onRow(data, read.rows);
      },
      complete: () => resolve(),
      error(failure) {
        source.destroy();
        reject(failure);
      },
    });
  });
}
