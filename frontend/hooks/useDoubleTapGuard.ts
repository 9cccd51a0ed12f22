import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 20;

type Tap = { controlId: string; label: string; x: number; y: number; timestamp: number };

let lastAcceptedTap: Tap | null = null;

function isDoubleTapAcrossControls(first: Tap, second: Tap): boolean {
  return (
    first.controlId !== second.controlId &&
    // Two quick taps on Back go back two screens.
    first.label !== second.label &&
    Math.abs(second.timestamp - first.timestamp) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS
  );
}

function acceptTap(tap: Tap): boolean {
  if (lastAcceptedTap && isDoubleTapAcrossControls(lastAcceptedTap, tap)) return false;
  lastAcceptedTap = tap;
  return true;
}

/**
 * Returns press handlers that ignore the second tap of a double tap when the first was on another
 * control. The first tap has then changed the screen, and the user never aimed at this control.
 */
export function useDoubleTapGuard(label: string, onPress: () => void) {
  const controlId = useId();
  const tapRef = useRef<Tap | null>(null);
  return {
    onPressIn({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
      tapRef.current = { controlId, label, x: pageX, y: pageY, timestamp };
    },
    onPress(event?: GestureResponderEvent) {
      // TalkBack and a keyboard press without a touch, so tapRef is then left from an earlier one.
      const tap = event?.nativeEvent.pageX === undefined ? null : tapRef.current;
      if (!tap || acceptTap(tap)) onPress();
    },
  };
}
