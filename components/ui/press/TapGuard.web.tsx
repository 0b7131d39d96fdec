import { useEffect, type ReactNode } from "react";
import { Column } from "../Flex";
import { consumeRepeatedTap } from "./repeatedTap";

function interceptRepeatedTaps(): () => void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  let isRepeat = false;

  const stopEvent = (event: Event): void => {
    if (isRepeat) event.stopPropagation();
  };
  const classifyTap = (event: PointerEvent): void => {
    isRepeat = consumeRepeatedTap({ pageX: event.pageX, pageY: event.pageY, timestamp: event.timeStamp }, event.target);
    stopEvent(event);
  };
  // The default actions move the focus, select text and open pickers. A click by keyboard has a `detail` of 0.
  const cancelMouseEvent = (event: MouseEvent): void => {
    if (!isRepeat || event.detail === 0) return;
    event.stopPropagation();
    event.preventDefault();
  };

  window.addEventListener("pointerdown", classifyTap, options);
  window.addEventListener("touchstart", stopEvent, options);
  window.addEventListener("mousedown", cancelMouseEvent, options);
  window.addEventListener("click", cancelMouseEvent, options);
  return () => controller.abort();
}

/** Stops the events of a repeated tap before they reach any element. It can still scroll. Mount it once, at the root. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => interceptRepeatedTaps(), []);
  return (
    <Column fill gap="none">
      {children}
    </Column>
  );
}
