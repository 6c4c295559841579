import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// `aria-live` does nothing on iOS, so both hooks announce directly.

/** Has a screen reader say `text` when it appears and each time it changes. */
export function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}

/** For a value that is already on screen: says `text` only when it changes. */
export function useChangeAnnouncement(text: string): void {
  const lastText = useRef(text);
  useEffect(() => {
    if (text !== lastText.current) AccessibilityInfo.announceForAccessibility(text);
    lastText.current = text;
  }, [text]);
}
