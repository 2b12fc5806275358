import type { StampInput } from '@mohur/contract';
import { create } from 'zustand';

export interface StampAttempt {
  input: StampInput;
  key: string;
  startedAt: number;
}

/** The stamps that the server hasn't answered, by card. They outlive the screen that sent them. */
export const useStampAttempts = create<Record<string, StampAttempt | undefined>>(() => ({}));
