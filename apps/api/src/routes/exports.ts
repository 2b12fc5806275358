import { exportParams, exportQuery } from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { streamExport } from '../services/exports/stream';

export function exportRoutes(api: Api, context: Context) {
  api.get('/exports/:kind', {
    config: { permission: 'exports.run', answersWith: 'text/csv' },
    schema: {
      summary: 'Download one kind of data as a spreadsheet',
      description: 'Streams CSV in UTF-8 with a byte-order mark.',
      params: exportParams,
      querystring: exportQuery,
    },
    handler: ({ member, params, query }, reply) => {
      const csv = streamExport(context, member, params.kind, query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${params.kind}.csv"`)
        .send(csv);
    },
  });
}
