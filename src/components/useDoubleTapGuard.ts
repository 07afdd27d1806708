import { useEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Returns a style that briefly ignores touches, so that the double tap that opened a view cannot answer it. */
export function useDoubleTapGuard(): ViewStyle | null {
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return acceptsTouches ? null : styles.inert;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
