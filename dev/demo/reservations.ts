import type { Stage } from './stage';

export const seedReservations: (stage: Stage) => Promise<void> = async () => undefined;
