import type { Command } from './platform';

export const feedbackCommands: Command[] = [];
