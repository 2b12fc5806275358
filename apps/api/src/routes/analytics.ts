import {
  analyticsQuery,
  analyticsSchema,
  customerAnalyticsSchema,
  salesAnalyticsSchema,
  teamAnalyticsSchema,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readCustomerAnalytics } from '../services/analytics/customers';
import { readOverview } from '../services/analytics/overview';
import { readSalesAnalytics } from '../services/analytics/sales';
import { readTeamAnalytics } from '../services/analytics/team';

export function analyticsRoutes(api: Api, context: Context) {
  api.get('/analytics', {
    config: { permission: 'analytics.view' },
    schema: {
      summary: "Read a period's totals, days, branches and insights",
      querystring: analyticsQuery,
      response: { 200: analyticsSchema },
    },
    handler: ({ member, query }) => readOverview(context, member, query),
  });

  api.get('/analytics/customers', {
    config: { permission: 'analytics.view' },
    schema: {
      summary: 'Read returning customers, recency and programme funnels',
      querystring: analyticsQuery,
      response: { 200: customerAnalyticsSchema },
    },
    handler: ({ member, query }) => readCustomerAnalytics(context, member, query),
  });

  api.get('/analytics/sales', {
    config: { permission: 'analytics.view' },
    schema: {
      summary: 'Read busy hours and best sellers',
      querystring: analyticsQuery,
      response: { 200: salesAnalyticsSchema },
    },
    handler: ({ member, query }) => readSalesAnalytics(context, member, query),
  });

  api.get('/analytics/team', {
    config: { permission: 'analytics.view' },
    schema: {
      summary: 'Read stamps by member, and unusually stamped cards',
      querystring: analyticsQuery,
      response: { 200: teamAnalyticsSchema },
    },
    handler: ({ member, query }) => readTeamAnalytics(context, member, query),
  });
}
