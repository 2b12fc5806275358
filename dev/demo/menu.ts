import type { Stage } from './stage';

export const seedMenu: (stage: Stage) => Promise<void> = async () => undefined;
