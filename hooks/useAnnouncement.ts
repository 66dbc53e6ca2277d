import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the text whenever it changes. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
