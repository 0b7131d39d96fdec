import { useEffect, useEffectEvent } from "react";
import { useIsForeground } from "@/hooks/useIsForeground";

/** While `isDirty`, calls `save` every `intervalMs`, and when the component unmounts or the app goes to the background. */
export function useAutosave(isDirty: boolean, intervalMs: number, save: () => unknown): void {
  const isForeground = useIsForeground();
  const saveIfDirty = useEffectEvent(() => {
    if (isDirty) save();
  });
  useEffect(() => (isForeground ? () => saveIfDirty() : undefined), [isForeground]);
  useEffect(() => {
    if (!isDirty) return;
    const interval = setInterval(() => saveIfDirty(), intervalMs);
    return () => clearInterval(interval);
  }, [isDirty, intervalMs]);
}
