import type { Card, CardEvent, JoinedCard, JoinInput, ListedCard, LookupInput } from '@mohur/contract';
import { useMutation } from '@tanstack/react-query';
import { api } from '../lib/api/client';
import { queryClient } from '../lib/api/query-client';
import { keepRecord, useAction, useList, useRecord } from './requests';

export const cardPath = ({ id }: { id: string }) => `/cards/${id}`;
export const keepCard = <Kept extends Card>(card: Kept) => keepRecord(cardPath(card), card);

export const useCards = (search: string) =>
  useList<ListedCard>('/cards', { params: { search }, keepsPrevious: true });

export const useCard = (id: string) => useRecord<Card>(cardPath({ id }));

export const useCardHistory = (id: string) => useList<CardEvent>(`/cards/${id}/history`);

const lookupKey = ['/cards/lookup'];

/** True at once, where `isPending` waits for a render: the camera can report two codes from one frame. */
export const isLookupUnderWay = () => queryClient.isMutating({ mutationKey: lookupKey }) > 0;

export function useCardLookup() {
  return useMutation({
    mutationKey: lookupKey,
    mutationFn: (input: LookupInput) => api.post<Card>('/cards/lookup', input).then(keepCard),
  });
}

export function useJoin() {
  return useAction((input: JoinInput) => api.post<JoinedCard>('/cards', input).then(keepCard), {
    spares: cardPath,
  });
}

export function useUndo() {
  return useAction(
    ({ kind, subjectId }: Pick<CardEvent, 'kind' | 'subjectId'>) =>
      api.post<Card>(`/${kind === 'stamp' ? 'stamps' : 'rewards'}/${subjectId}/undo`).then(keepCard),
    { spares: cardPath },
  );
}
