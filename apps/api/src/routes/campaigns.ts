import {
  campaignResultsSchema,
  campaignSchema,
  campaignsQuery,
  createCampaignInput,
  currentDiscountSchema,
  discountQuery,
  idParams,
  noContent,
  pageOf,
  reachQuery,
  reachSchema,
  updateCampaignInput,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { measureReach } from '../services/campaigns/audience';
import { readCurrentDiscount } from '../services/campaigns/match';
import { listCampaigns, readCampaign } from '../services/campaigns/read';
import { readResults } from '../services/campaigns/results';
import { createCampaign, deleteCampaign, updateCampaign } from '../services/campaigns/save';

export function campaignRoutes(api: Api, context: Context) {
  api.get('/campaigns', {
    config: { permission: 'campaigns.manage' },
    schema: {
      summary: 'List campaigns',
      querystring: campaignsQuery,
      response: { 200: pageOf(campaignSchema) },
    },
    handler: ({ member, query }) => listCampaigns(context, member, query),
  });

  api.post('/campaigns', {
    config: { permission: 'campaigns.manage' },
    schema: { summary: 'Add a campaign', body: createCampaignInput, response: { 200: campaignSchema } },
    handler: ({ member, body }) => createCampaign(context, member, body),
  });

  api.get('/campaigns/reach', {
    config: { permission: 'campaigns.manage' },
    schema: {
      summary: 'Count the customers and push recipients in an audience',
      querystring: reachQuery,
      response: { 200: reachSchema },
    },
    handler: ({ member, query }) => measureReach(context, member, query),
  });

  api.get('/campaigns/discount', {
    config: { permission: 'orders.serve' },
    schema: {
      summary: 'Read the discount that an order would get',
      querystring: discountQuery,
      response: { 200: currentDiscountSchema },
    },
    handler: ({ member, query }) => readCurrentDiscount(context, member, query),
  });

  api.get('/campaigns/:id', {
    config: { permission: 'campaigns.manage' },
    schema: { summary: 'Read a campaign', params: idParams, response: { 200: campaignSchema } },
    handler: ({ member, params }) => readCampaign(context, member, params.id),
  });

  api.patch('/campaigns/:id', {
    config: { permission: 'campaigns.manage' },
    schema: {
      summary: 'Change, publish or end a campaign',
      params: idParams,
      body: updateCampaignInput,
      response: { 200: campaignSchema },
    },
    handler: ({ member, params, body }) => updateCampaign(context, member, params.id, body),
  });

  api.delete('/campaigns/:id', {
    config: { permission: 'campaigns.manage' },
    schema: {
      summary: 'Delete a campaign that no customer can have seen',
      params: idParams,
      response: { 204: noContent },
    },
    handler: async ({ member, params }, reply) => {
      await deleteCampaign(context, member, params.id);
      return reply.code(204).send();
    },
  });

  api.get('/campaigns/:id/results', {
    config: { permission: 'campaigns.manage' },
    schema: {
      summary: "Read a campaign's deliveries, visits, bonuses and discounts",
      params: idParams,
      response: { 200: campaignResultsSchema },
    },
    handler: ({ member, params }) => readResults(context, member, params.id),
  });
}
