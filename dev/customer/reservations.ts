import type { Command } from './platform';

export const reservationCommands: Command[] = [];
