import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";
import { useIsPainted } from "@/hooks/useIsPainted";

function WakeLock(): ReactNode {
  // Deactivation rejects if the browser refused the wake lock.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on while mounted. */
export function KeepAwake(): ReactNode {
  return useIsPainted() && <WakeLock />;
}
