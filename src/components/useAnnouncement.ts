import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` out, for content that appears within a screen, which screen readers do not report. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
