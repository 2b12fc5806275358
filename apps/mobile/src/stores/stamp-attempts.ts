import { stampInput } from '@mohur/contract';
import { z } from 'zod';
import { create } from 'zustand';
import { readStored, removeStored, writeStored } from '../lib/storage';

const storageKey = 'mohur.stampAttempts';

const attemptSchema = z.object({ input: stampInput, key: z.string(), startedAt: z.number() });
export type StampAttempt = z.infer<typeof attemptSchema>;

/** The stamps that the server hasn't answered, by card. They outlive their screen, and a restart of the app. */
export const useStampAttempts = create<Record<string, StampAttempt | undefined>>(() => ({}));

/** A phone whose storage is full still stamps, and remembers the attempt for as long as the app runs. */
export async function setStampAttempt(cardId: string, attempt: StampAttempt | undefined) {
  useStampAttempts.setState({ [cardId]: attempt });
  await writeStored(storageKey, useStampAttempts.getState()).catch(() => undefined);
}

export async function restoreStampAttempts() {
  const stored = await readStored(storageKey, z.record(z.string(), attemptSchema));
  useStampAttempts.setState(stored ?? {}, true);
}

export async function forgetStampAttempts() {
  useStampAttempts.setState({}, true);
  await removeStored(storageKey);
}
