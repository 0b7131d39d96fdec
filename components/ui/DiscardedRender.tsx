import { Suspense, use, type ReactNode } from "react";

const PENDING_PROMISE = new Promise<never>(() => undefined);

function SuspendedSibling(): ReactNode {
  return use(PENDING_PROMISE);
}

/** Renders `children` but never mounts them, so they have no views and run no effects: React discards a suspended tree. */
export function DiscardedRender({ children }: { children: ReactNode }): ReactNode {
  return (
    <Suspense>
      {children}
      <SuspendedSibling />
    </Suspense>
  );
}
