import type { PushGateway } from '../apps/api/src/push/gateway';

/** Takes every delivery, and writes a line for it in place of sending it. */
export const createLoggingGateway = (log: (line: string) => void): PushGateway => ({
  async send(deliveries) {
    for (const { customerId, language, title } of deliveries)
      log(`Push to ${customerId} (${language}): ${title}`);
    return [];
  },
});
