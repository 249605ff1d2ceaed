import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` through the screen reader whenever it changes. VoiceOver ignores the alert and status roles. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
