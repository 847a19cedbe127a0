import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import { logError } from '../core/errors';

export function playCaptureHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(logError);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(logError);
}

export function playErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(logError);
}
