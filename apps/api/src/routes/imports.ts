import {
  importColumnsSchema,
  importLimits,
  importOptions,
  importParams,
  importResultSchema,
  optionalKeyHeaders,
} from '@mohur/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { parseFields, readUpload } from '../http/uploads';
import { importCustomers } from '../services/imports/customers/run';
import { importMenu } from '../services/imports/menu/run';
import { describeColumns } from '../services/imports/table';

const takesFile =
  'Takes a UTF-8 CSV or an XLSX file of at most 10 MB and 50,000 rows as the multipart field `file`.';
const takesOptions =
  'Optional fields: `mapping`, a JSON object such as `{"name": "Ad"}`, and `dryRun`, which saves nothing.';
const takesProgram = '`programId` names the programme for cards and stamps, by default the only active one.';

async function readImport(request: FastifyRequest) {
  const { file, fields } = await readUpload(request, {
    bytes: importLimits.bytes,
    refusal: 'import_too_large',
  });
  return { bytes: file.bytes, ...parseFields(importOptions, fields) };
}

export function importRoutes(api: Api, context: Context) {
  api.post('/imports/:kind/columns', {
    config: { permission: 'imports.run', uploadFields: {} },
    schema: {
      summary: "Read a file's columns, and which fields they seem to hold",
      description: takesFile,
      params: importParams,
      response: { 200: importColumnsSchema },
    },
    handler: async (request) => describeColumns(request.params.kind, await readImport(request)),
  });

  api.post('/imports/menu', {
    config: { permission: 'imports.run', uploadFields: importOptions.omit({ programId: true }).shape },
    schema: {
      summary: 'Import a menu',
      description: `${takesFile} ${takesOptions}`,
      headers: optionalKeyHeaders,
      response: { 200: importResultSchema },
    },
    handler: async (request) =>
      importMenu(context, request.member, await readImport(request), request.headers['idempotency-key']),
  });

  api.post('/imports/customers', {
    config: { permission: 'imports.run', uploadFields: importOptions.shape },
    schema: {
      summary: 'Import customers and their opening stamps',
      description: `${takesFile} ${takesOptions} ${takesProgram}`,
      headers: optionalKeyHeaders,
      response: { 200: importResultSchema },
    },
    handler: async (request) =>
      importCustomers(context, request.member, await readImport(request), request.headers['idempotency-key']),
  });
}
