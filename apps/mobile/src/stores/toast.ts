import { create } from 'zustand';

export interface ToastMessage {
  kind: 'success' | 'problem' | 'news';
  text: string;
  action?: { label: string; onPress: () => void };
  /** What the toast is about, so that it can be taken down when that goes. */
  subject?: object;
}

export const useToast = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export const showToast = (message: ToastMessage) => useToast.setState({ message });
export const hideToast = () => useToast.setState({ message: null });
