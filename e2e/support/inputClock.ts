/**
 * Runs in the page. Playwright clicks faster than a person can, which the app would take for double taps. This shifts
 * the timestamps of input events so that each tap comes `window.tapIntervalMs` after the last, however fast or slow
 * the machine is.
 */
export function installInputClock() {
  const DELIBERATE_INTERVAL_MS = 1000;
  const readRealTime = Object.getOwnPropertyDescriptor(Event.prototype, "timeStamp").get;
  let offsetMs = 0;
  let releasedAtMs = 0;

  const startTap = (event) => {
    offsetMs = releasedAtMs + (window.tapIntervalMs ?? DELIBERATE_INTERVAL_MS) - readRealTime.call(event);
  };
  window.addEventListener("pointerdown", startTap, true);
  window.addEventListener("pointerup", (event) => (releasedAtMs = event.timeStamp), true);

  // `page.clock` replaces this property in a later init script.
  window.addEventListener("DOMContentLoaded", () =>
    Object.defineProperty(Event.prototype, "timeStamp", {
      get() {
        return readRealTime.call(this) + offsetMs;
      },
    })
  );
}
