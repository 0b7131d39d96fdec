import { router } from "expo-router";
import { useLayoutEffect, type ComponentType, type ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { CravingHistoryScreen } from "@/components/cravings/CravingHistoryScreen";
import { LogFields } from "@/components/log/LogFields";
import { EpisodeView } from "@/components/sos/EpisodeView";
import { SosRoute } from "@/components/sos/SosRoute";
import { DiscardedRender } from "@/components/ui/DiscardedRender";
import { InvisibleLayout } from "@/components/ui/InvisibleLayout";
import { HiddenSheet } from "@/components/ui/sheet/HiddenSheet";
import { getNow } from "@/domain/calendar";
import { createEpisode } from "@/domain/cravingEpisode";
import { getInitialLogValues } from "@/domain/logLink";
import { goBack } from "@/hooks/navigation";
import { useCravingHistory } from "@/hooks/useCravingQueries";

function CravingQueryStep(): ReactNode {
  useCravingHistory();
  return null;
}

/** `SosRoute` has no episode until its effects run, so the view gets one that never reaches the store. */
function SosStep(): ReactNode {
  return (
    <>
      <DiscardedRender>
        <SosRoute />
      </DiscardedRender>
      <InvisibleLayout>
        <EpisodeView episode={createEpisode("preload", 1, Date.parse(getNow()))} onClose={goBack} />
      </InvisibleLayout>
    </>
  );
}

/** Merging no parameters changes no route, yet runs most of the code that a navigation does. */
function RouterStep(): ReactNode {
  useLayoutEffect(() => void router.setParams({}), []);
  return null;
}

function SheetStep(): ReactNode {
  return <HiddenSheet />;
}

function EmptyLogForm(): ReactNode {
  return (
    <FormProvider {...useForm({ defaultValues: getInitialLogValues({}, getNow()) })}>
      <LogFields />
    </FormProvider>
  );
}

function LogAndHistoryStep(): ReactNode {
  return (
    <DiscardedRender>
      <EmptyLogForm />
      <CravingHistoryScreen />
    </DiscardedRender>
  );
}

/** Most urgent first. None is visible, and none evaluates its modules before it renders. */
export const PRELOAD_STEPS: ComponentType[] = [CravingQueryStep, SosStep, RouterStep, SheetStep, LogAndHistoryStep];
