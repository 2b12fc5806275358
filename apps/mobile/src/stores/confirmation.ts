import { create } from 'zustand';

export interface Question {
  title: string;
  /** What will happen. */
  message: string;
  action: string;
  destructive?: boolean;
  /** The label for saying no, where "Cancel" would mislead. */
  dismissal?: string;
}

export const useConfirmation = create<{
  question: (Question & { answer: (agreed: boolean) => void }) | null;
}>(() => ({ question: null }));

/** Waits for any open sheet to close before it asks, and resolves once its own has gone. */
export function confirm(question: Question): Promise<boolean> {
  if (useConfirmation.getState().question) return Promise.resolve(false);
  return new Promise((answer) => useConfirmation.setState({ question: { ...question, answer } }));
}

export function answerQuestion(agreed: boolean) {
  useConfirmation.getState().question?.answer(agreed);
  useConfirmation.setState({ question: null });
}
