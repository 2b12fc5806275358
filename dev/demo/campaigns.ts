import type { Stage } from './stage';

export const seedCampaigns: (stage: Stage) => Promise<void> = async () => undefined;
