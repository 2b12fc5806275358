import { apiErrors, type ErrorCode, type PushAudience } from '@mohur/contract';
import { AxiosError } from 'axios';

export const pushOutcomes = ['delivers', 'timesOut', 'refuses'] as const;

interface FakeCustomer {
  id: string;
  pushToken: string | null;
}

const sampleCustomers: FakeCustomer[] = [
  { id: 'aysel', pushToken: 'token-1' },
  { id: 'ilqar', pushToken: 'token-2' },
  { id: 'leyla', pushToken: 'token-3' },
  { id: 'murad', pushToken: null },
];

function refusal(code: ErrorCode) {
  const { status, message } = apiErrors[code];
  return Object.assign(new AxiosError(message), { response: { status, data: { code, message } } });
}

/** A `PushSender` that never reaches the server. Any audience stands for all of `customers`. */
export function createFakePushSender(outcome: (typeof pushOutcomes)[number], customers = sampleCustomers) {
  const fake = {
    outcome,
    deliveries: [] as { campaignId: string; customerId: string; audience: PushAudience }[],
    pushSentAt: new Map<string, string>(),

    async send(campaignId: string, audience: PushAudience) {
      if (fake.outcome === 'timesOut')
        throw new AxiosError('The request timed out.', AxiosError.ECONNABORTED);
      if (fake.outcome === 'refuses') throw refusal('push_not_set_up');
      if (fake.pushSentAt.has(campaignId)) throw refusal('push_already_sent');
      const recipients = customers.filter((customer) => customer.pushToken);
      if (recipients.length === 0) throw refusal('push_no_recipients');

      fake.deliveries.push(...recipients.map(({ id }) => ({ campaignId, customerId: id, audience })));
      fake.pushSentAt.set(campaignId, new Date().toISOString());
      return { deliveries: recipients.length };
    },
  };
  return fake;
}
