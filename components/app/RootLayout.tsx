import { hideAsync } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { FollowUpSheet } from "@/components/sos/FollowUpSheet";
import { Spinner } from "@/components/ui";
import { useAppState } from "@/hooks/useAppState";
import { AppColumn } from "./AppColumn";
import { Preloader } from "./Preloader";
import { RootStack } from "./RootStack";
import { StartupFailureScreen } from "./StartupFailureScreen";

function FollowUpHost(): ReactNode {
  return useAppState((state) => state.isFollowUpOpen && state.data !== null) && <FollowUpSheet />;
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
        <Preloader>
          <RootStack />
          <FollowUpHost />
        </Preloader>
      ) : (
        <StartupFailureScreen failure={status} />
      )}
    </AppColumn>
  );
}
