import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../dependencies/haptics.ts';

export const haptics: Haptics = {
  playSelection() {
    void selectionAsync();
  },
  playSuccess() {
    void notificationAsync(NotificationFeedbackType.Success);
  },
};
