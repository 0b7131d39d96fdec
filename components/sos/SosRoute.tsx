import { useEffect, type ReactNode } from "react";
import { goBack } from "@/hooks/navigation";
import { useAppContext } from "@/hooks/useAppState";
import { useRetainScreen } from "@/hooks/useOverlay";
import { openFollowUp } from "@/store/episodeActions";
import { setFollowUpOpen } from "@/store/overlayActions";
import { SosScreen } from "./SosScreen";

/** SOS as a route, which asks "Did you smoke?" when it closes. */
export function SosRoute(): ReactNode {
  const context = useAppContext();
  useRetainScreen(true);
  // Asking on unmount covers the close button, swipes, and the back action of every platform.
  useEffect(() => {
    setFollowUpOpen(context, false);
    return () => openFollowUp(context);
  }, [context]);
  return <SosScreen onClose={goBack} />;
}
