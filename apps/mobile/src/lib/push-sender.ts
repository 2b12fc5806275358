import type { PushAudience, PushResult } from '@mohur/contract';
import { useSession } from '../stores/session';
import { api } from './api/client';

export interface PushSender {
  /** `audience` is the one that the person confirmed. A campaign that now has another is refused. */
  send(campaignId: string, audience: PushAudience): Promise<PushResult>;
}

export const apiPushSender: PushSender = {
  send(campaignId, audience) {
    // A campaign is pushed once, so all of one member's tries are the same request.
    const key = `push:${campaignId}:${useSession.getState().membership?.staff.id}`;
    return api.post(`/campaigns/${campaignId}/push`, audience, key);
  },
};
