import type { GestureResponderEvent } from "react-native";

/** The taps of a double tap are up to 400 ms apart. The rest is a margin. */
const REPEAT_INTERVAL_MS = 450;
const REPEAT_RADIUS = 24;

export interface Tap {
  pageX: number;
  pageY: number;
  /** The input event's own monotonic time, which neither a changed clock nor a slow render affects. */
  timestamp: number;
}

/** A DOM element in a browser, and the host instance with the same interface on a phone. */
interface HostNode {
  contains(node: unknown): boolean;
}

let previousPress: (Tap & { repeatableControl: HostNode | null }) | null = null;

/** Starts the interval in which `TapGuard` ignores taps at the position of `event`. */
export function recordPress(event: GestureResponderEvent | undefined, isRepeatable = false): void {
  // A press by keyboard or screen reader has no position.
  if (!event?.nativeEvent?.pageX) return;
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  previousPress = {
    pageX,
    pageY,
    timestamp,
    repeatableControl: isRepeatable ? (event.currentTarget as unknown as HostNode) : null,
  };
}

/** Returns whether `tap` on `target` repeats the previous press. A repeat restarts the interval, so a burst counts once. */
export function consumeRepeatedTap(tap: Tap, target: unknown): boolean {
  if (!previousPress) return false;
  const elapsedMs = tap.timestamp - previousPress.timestamp;
  const distance = Math.hypot(tap.pageX - previousPress.pageX, tap.pageY - previousPress.pageY);
  const isRepeat =
    elapsedMs >= 0 &&
    elapsedMs < REPEAT_INTERVAL_MS &&
    distance <= REPEAT_RADIUS &&
    !previousPress.repeatableControl?.contains(target);
  if (isRepeat) previousPress.timestamp = tap.timestamp;
  return isRepeat;
}
