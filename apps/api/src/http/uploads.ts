import type { ErrorCode } from '@mohur/contract';
import type { FastifyRequest } from 'fastify';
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
