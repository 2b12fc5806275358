import type { Stage } from './stage';

export const seedOrders: (stage: Stage) => Promise<void> = async () => undefined;
