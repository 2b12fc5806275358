import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { checkHealth } from '../services/health/check';

export function systemRoutes(api: Api, context: Context) {
  api.get('/health', {
    config: { permission: 'public' },
    schema: {
      summary: 'Check that the server and its database answer',
      response: { 200: z.object({ status: z.string() }) },
    },
    handler: () => checkHealth(context),
  });

  api.get('/openapi.json', {
    config: { permission: 'public' },
    schema: { summary: 'Read this document' },
    handler: async () => api.swagger(),
  });
}
