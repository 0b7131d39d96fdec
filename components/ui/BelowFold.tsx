import { startTransition, useEffect, useState, type ReactNode } from "react";

/** Mounts `children` just after the first frame, so that content outside the viewport does not delay it. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isMounted && children;
}
