import * as Haptics from 'expo-haptics';
import type { HapticsAdapter } from '../PlatformAdapters';

/** A phone without a vibration motor rejects the call, which must not fail the user's action. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics: HapticsAdapter = {
  signalSuccess: () => ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  signalFailure: () => ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
  signalSelection: () => ignoreRejection(Haptics.selectionAsync()),
};
