import { create } from 'zustand';

interface Question {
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

/** Resolves once the sheet has gone. Don't ask while another sheet is open: iOS shows one at a time. */
export function confirm(question: Question): Promise<boolean> {
  if (useConfirmation.getState().question) return Promise.resolve(false);
  return new Promise((answer) => useConfirmation.setState({ question: { ...question, answer } }));
}
