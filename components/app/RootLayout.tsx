import { hideAsync } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { FollowUpSheet } from "@/components/sos/FollowUpSheet";
import { Column, Spinner } from "@/components/ui";
import { useAppState } from "@/hooks/useAppState";
import { AppColumn } from "./AppColumn";
import { RootStack } from "./RootStack";
import { StartupFailureScreen } from "./StartupFailureScreen";
import { ToastHost } from "./ToastHost";

/** Shows the follow-up sheet over `children`, and hides them from TalkBack meanwhile. */
function FollowUpHost({ children }: { children: ReactNode }): ReactNode {
  const isOpen = useAppState((state) => state.isFollowUpOpen && state.data !== null);
  return (
    <>
      <Column fill collapsable={false} importantForAccessibility={isOpen ? "no-hide-descendants" : "auto"}>
        {children}
      </Column>
      {isOpen && <FollowUpSheet />}
    </>
  );
}

/** Renders no navigator until the data has loaded, because a guarded route would lose a cold-start link. */
export function RootLayout(): ReactNode {
  const status = useAppState((state) => state.status);
  useEffect(() => {
    if (status !== "loading") void hideAsync();
  }, [status]);
  return (
    <AppColumn>
      {status === "loading" ? (
        <Spinner />
      ) : status === "ready" ? (
        <FollowUpHost>
          <RootStack />
        </FollowUpHost>
      ) : (
        <StartupFailureScreen failure={status} />
      )}
      <ToastHost />
    </AppColumn>
  );
}
