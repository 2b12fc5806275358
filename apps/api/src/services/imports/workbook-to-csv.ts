// A program of its own, started by file-text.ts: a workbook comes in, and its first sheet goes out as CSV.
import { buffer } from 'node:stream/consumers';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';

const mostUnpackedBytes = 128 * 1024 * 1024;

// The sizes that an archive declares can't be trusted, so what it really takes is watched.
setInterval(() => {
  if (process.memoryUsage().arrayBuffers > mostUnpackedBytes) process.kill(process.pid);
}, 10).unref();

/** Excel shows 15 digits, which hides that a formula's 3.3 is stored as 3.3000000000000003. */
const asShown = (stored: string) => Number(Number(stored).toPrecision(15));

const rows = await readSheet(await buffer(process.stdin), { parseNumber: asShown });
process.stdout.write(Papa.unparse(rows, { newline: '\n' }));
