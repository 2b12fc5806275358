import type { Stage } from './stage';

export const seedSetup: (stage: Stage) => Promise<void> = async () => undefined;
