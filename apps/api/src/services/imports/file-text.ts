import { isUtf8 } from 'node:buffer';
import { execFile, type ExecFileException } from 'node:child_process';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { importLimits } from '@mohur/contract';
import { createLanes } from '../../support/lanes';
import { Refusal } from '../../support/refusal';

const sliceBytes = 8 * 1024;
const zipSignature = Buffer.from('PK\x03\x04');

// It lies beside this module in the source, and beside the bundle in a build.
const converter = fileURLToPath(new URL(`workbook-to-csv${extname(import.meta.url)}`, import.meta.url));

function refuseWorkbook({ signal, code }: ExecFileException) {
  const hitALimit = Boolean(signal) || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER';
  return new Refusal(hitALimit ? 'import_workbook_too_large' : 'import_workbook_unreadable');
}

/** In another process, because reading one blocks for seconds and a small one can unpack to gigabytes. */
function convertWorkbook(workbook: Buffer): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const { stdin } = execFile(
      process.execPath,
      [...process.execArgv, '--max-old-space-size=192', converter],
      { encoding: 'buffer', maxBuffer: 3 * importLimits.bytes, timeout: 60_000 },
      (failure, csv) => (failure ? reject(refuseWorkbook(failure)) : resolve(csv)),
    );
    stdin?.on('error', reject).end(workbook);
  });
}

/** One at a time, so that a burst of uploads can't use up the machine's memory. */
const inLane = createLanes(1);

export async function toUtf8Csv(file: Buffer): Promise<Buffer> {
  const isWorkbook = file.subarray(0, zipSignature.length).equals(zipSignature);
  const csv = isWorkbook ? await inLane(() => convertWorkbook(file)) : file;
  // Latin letters in UTF-16 are valid UTF-8, with a zero byte after each.
  if (!isUtf8(csv) || csv.includes(0)) throw new Refusal('import_not_utf8');
  return csv;
}

/** The text in short slices, with plain line ends and no byte-order mark. */
export function* textSlices(csv: Buffer) {
  const decoder = new TextDecoder();
  let start = 0;
  while (start < csv.length) {
    const cut = start + sliceBytes;
    const splitsLineEnd = csv.toString('latin1', cut - 1, cut + 1) === '\r\n';
    const end = splitsLineEnd ? cut + 1 : cut;
    yield decoder.decode(csv.subarray(start, end), { stream: true }).replace(/\r\n?/g, '\n');
    start = end;
  }
}
