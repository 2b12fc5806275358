import type { Command } from './platform';

export const orderCommands: Command[] = [];
