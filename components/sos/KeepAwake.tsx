import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";

/** Keeps the screen on while mounted. */
export function KeepAwake(): ReactNode {
  // Deactivation rejects if the browser refused the wake lock.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
