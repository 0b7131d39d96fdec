import type { ReactNode } from "react";
import { useIsPainted } from "@/hooks/useIsPainted";

/** Mounts `children` just after the first frame, so that content outside the viewport does not delay it. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useIsPainted() && children;
}
