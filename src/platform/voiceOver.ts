import { AccessibilityInfo, Platform } from 'react-native';

/** Announces the text of a live region, because only Android implements `aria-live`. */
export function announceToVoiceOver(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }
}
