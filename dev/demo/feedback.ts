import type { Stage } from './stage';

export const seedFeedback: (stage: Stage) => Promise<void> = async () => undefined;
