import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` out, for content that replaces other content within one screen, which screen readers do not report. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
