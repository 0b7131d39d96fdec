import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { AppRoot } from "@/AppRoot";
import { createPlatformServices } from "@/services/platformServices";
import { DevPanel } from "./DevPanel";
import { createFakeTipStore } from "./fakeTipStore";
import { createFakeWidgetPublisher } from "./fakeWidgetPublisher";

const tipStore = createFakeTipStore();
const widgetPublisher = createFakeWidgetPublisher();
const services = { ...createPlatformServices(), tipStore, widgetPublisher };

function DevRoot(): ReactNode {
  return (
    <AppRoot services={services}>
      <DevPanel tipStore={tipStore} widgetPublisher={widgetPublisher} />
    </AppRoot>
  );
}

registerRootComponent(DevRoot);
