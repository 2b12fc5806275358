import type { StampInput, StampResult } from '@mohur/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { api } from '../lib/api/client';
import { refusalOf } from '../lib/api/failures';
import { setStampAttempt, useStampAttempts, type StampAttempt } from '../stores/stamp-attempts';
import { cardPath, keepCard } from './cards';
import { useAction } from './requests';

// A card that is opened later than this is here for a new purchase, which earns a stamp of its own.
const sameVisitMilliseconds = 10 * 60 * 1000;

async function send(attempt: StampAttempt) {
  const { input, key } = attempt;
  const settle = () => void setStampAttempt(input.cardId, undefined);

  await setStampAttempt(input.cardId, attempt);
  try {
    const result = await api.post<StampResult>('/stamps', input, key);
    settle();
    keepCard(result.card);
    return result;
  } catch (error) {
    if (refusalOf(error)) settle();
    throw error;
  }
}

/** A stamp without an answer is repeated as it was, with its key, even after the card is scanned again. */
export function useAddStamps(cardId: string) {
  const [openedAt] = useState(Date.now);
  const latest = useStampAttempts((attempts) => attempts[cardId]);
  const unanswered = latest && openedAt - latest.startedAt < sameVisitMilliseconds ? latest : undefined;
  const { mutate, isPending } = useAction(send, { spares: (result) => cardPath(result.card) });

  function addStamps(fields: Omit<StampInput, 'cardId'>, onSuccess: (result: StampResult) => void) {
    const attempt = unanswered ?? { input: { ...fields, cardId }, key: randomUUID(), startedAt: Date.now() };
    mutate(attempt, { onSuccess });
  }
  return { addStamps, isPending, isUnanswered: unanswered !== undefined && !isPending };
}
