import { activityEntrySchema, pageOf, pageQuery } from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listActivity } from '../services/activity/read';

export function activityRoutes(api: Api, context: Context) {
  api.get('/activity', {
    config: { permission: 'activity.view' },
    schema: {
      summary: 'List who changed what, newest first',
      querystring: pageQuery,
      response: { 200: pageOf(activityEntrySchema) },
    },
    handler: ({ member, query }) => listActivity(context, member, query),
  });
}
