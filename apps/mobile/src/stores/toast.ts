import { create } from 'zustand';

export interface ToastMessage {
  kind: 'success' | 'problem' | 'news';
  text: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export const showToast = (message: ToastMessage) => useToast.setState({ message });
export const hideToast = () => useToast.setState({ message: null });
