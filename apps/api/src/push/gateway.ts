import { createHmac } from 'node:crypto';
import type { ContentLanguage } from '@mohur/contract';
import { z } from 'zod';

export interface OutgoingPush {
  /** The same on every try, so that the relay can drop a repeat. */
  id: string;
  businessId: string;
  campaignId: string;
  customerId: string;
  token: string;
  language: ContentLanguage;
  title: string;
  body: string;
}

export interface PushGateway {
  /** Resolves to the ids of the deliveries whose token is no longer good, and rejects if the batch wasn't taken. */
  send(deliveries: OutgoingPush[]): Promise<string[]>;
}

const timeoutMilliseconds = 10_000;

const relayAnswer = z.object({ rejected: z.array(z.string()).default([]) });

/** The platform's own relay. The signature covers the time too, so a recorded batch can't be replayed later. */
export function createRelayGateway(url: string, secret: string): PushGateway {
  return {
    async send(deliveries) {
      const body = JSON.stringify({ deliveries });
      const timestamp = String(Math.floor(Date.now() / 1000));
      const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');

      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'mohur-timestamp': timestamp,
          'mohur-signature': `sha256=${signature}`,
        },
        body,
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMilliseconds),
      });
      // The status alone says whether the batch was taken. An answer needs a body only to reject tokens.
      const answer: unknown = await response.json().catch(() => ({}));
      if (!response.ok) throw new Error(`The push relay answered ${response.status}.`);
      return relayAnswer.parse(answer).rejected;
    },
  };
}
