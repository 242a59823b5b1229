import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

// Haptics are optional feedback: a device without a vibration motor must not fail the action.
const ignoreError = (): undefined => undefined;

/** Feedback for a selection or the camera shutter. */
export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
}

/** Feedback for a completed submit or save. A success toast plays it by itself. */
export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
}
