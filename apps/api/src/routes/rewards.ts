import {
  atBranch,
  cardSchema,
  idParams,
  listedRewardSchema,
  pageOf,
  requiredKeyHeaders,
  rewardSchema,
  rewardsQuery,
} from '@mohur/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listRewards } from '../services/rewards/list';
import { redeemReward, undoRedemption } from '../services/rewards/redeem';

export function rewardRoutes(api: Api, context: Context) {
  api.get('/rewards', {
    config: { permission: 'cards.serve' },
    schema: {
      summary: 'List rewards',
      querystring: rewardsQuery,
      response: { 200: pageOf(listedRewardSchema) },
    },
    handler: ({ member, query }) => listRewards(context, member, query),
  });

  api.post('/rewards/:id/redeem', {
    config: { permission: 'cards.serve' },
    schema: {
      summary: 'Redeem a reward',
      params: idParams,
      headers: requiredKeyHeaders,
      body: atBranch,
      response: { 200: rewardSchema },
    },
    handler: ({ member, params, body, headers }) =>
      redeemReward(context, member, { rewardId: params.id, ...body }, headers['idempotency-key']),
  });

  api.post('/rewards/:id/undo', {
    config: { permission: 'cards.serve' },
    schema: { summary: 'Undo a redemption', params: idParams, response: { 200: cardSchema } },
    handler: ({ member, params }) => undoRedemption(context, member, params.id),
  });
}
