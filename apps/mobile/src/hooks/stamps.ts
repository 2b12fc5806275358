import type { StampInput, StampResult } from '@mohur/contract';
import { cardPath, keepCard } from './cards';
import { useAction, usePostOnce } from './requests';

export function useAddStamps() {
  const postOnce = usePostOnce();

  async function addStamps(input: StampInput) {
    const result = await postOnce<StampResult>('/stamps', input);
    keepCard(result.card);
    return result;
  }
  return useAction(addStamps, { spares: (result) => cardPath(result.card) });
}
