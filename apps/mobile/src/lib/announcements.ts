import * as Haptics from 'expo-haptics';
import { showToast } from '../stores/toast';

export const haptics = {
  tick: () => void Haptics.selectionAsync(),
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  attention: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  problem: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function announceSuccess(text: string) {
  haptics.success();
  showToast({ kind: 'success', text });
}

export function announceProblem(text: string) {
  haptics.problem();
  showToast({ kind: 'problem', text });
}
