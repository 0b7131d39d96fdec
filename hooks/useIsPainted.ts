import { startTransition, useEffect, useState } from "react";

/** False until the first frame after the caller mounts is painted. Work that waits for it does not delay that frame. */
export function useIsPainted(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    // An animation frame callback runs before its frame is painted, and a timeout that it sets runs afterwards.
    const frame = requestAnimationFrame(() => {
      timeout = setTimeout(() => startTransition(() => setIsPainted(true)), 0);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timeout);
    };
  }, []);
  return isPainted;
}
