import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read an error as it appears. Android and browsers do that for a live region. */
export default function useAnnounceError(error: string | undefined): void {
  useEffect(() => {
    if (error && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(error, {
        queue: true,
      });
  }, [error]);
}
