import type { ErrorCode } from '@mohur/contract';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { Refusal } from '../support/refusal';

interface UploadLimit {
  bytes: number;
  refusal: ErrorCode;
}

async function readParts(request: FastifyRequest, fileSize: number) {
  const fields: Record<string, unknown> = {};
  let file: { name: string; bytes: Buffer } | undefined;
  for await (const part of request.parts({ limits: { fileSize, files: 1, fields: 10, fieldSize: 10_000 } })) {
    if (part.type === 'file') file = { name: part.filename, bytes: await part.toBuffer() };
    else fields[part.fieldname] = part.value;
  }
  return { file, fields };
}

/** Reads a multipart request's one file and its other fields. */
export async function readUpload(request: FastifyRequest, limit: UploadLimit) {
  const { file, fields } = await readParts(request, limit.bytes).catch((error: Error) => {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw new Refusal(limit.refusal);
    throw new Refusal('unreadable_request', { details: { reason: String(error) } });
  });
  if (!file) throw new Refusal('invalid_input', { fields: { file: 'required' } });
  return { file, fields };
}

/** Checks an upload's other fields, as a route's schema checks a JSON body. */
export function parseFields<Fields>(schema: z.ZodType<Fields>, fields: Record<string, unknown>): Fields {
  const parsed = schema.safeParse(fields);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => [path.join('.'), message]);
  throw new Refusal('invalid_input', { fields: Object.fromEntries(problems) });
}
