import { subtle } from 'node:crypto';
import { importLimits, type ImportKind, type SkippedRow } from '@mohur/contract';
import type { ImportRequest } from './table';

/** What tells a repeat of this import from another request with the same idempotency key. */
export async function fingerprintOf(kind: ImportKind, { bytes, mapping, programId }: ImportRequest) {
  const fileDigest = Buffer.from(await subtle.digest('SHA-256', bytes)).toString('base64url');
  return ['import', kind, fileDigest, mapping, programId];
}

export const inRowOrder = (...lists: SkippedRow[][]) =>
  lists.flat().sort((one, other) => one.row - other.row);

export const firstNames = (records: { name: string }[]) =>
  records.slice(0, importLimits.examples).map(({ name }) => name);
