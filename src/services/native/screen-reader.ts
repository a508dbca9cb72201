import { AccessibilityInfo } from 'react-native';
import type { ScreenReaderService } from '../../types';

export const screenReader: ScreenReaderService = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),

  subscribe(listener) {
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      listener,
    );
    return () => subscription.remove();
  },

  // Without `queue`, VoiceOver drops a message that coincides with a focus move.
  announce: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    }),

  moveFocus: element =>
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
