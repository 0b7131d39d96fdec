import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { AppRoot } from "./AppRoot";
import { createPlatformServices } from "./services/platformServices";
import { unavailableTipStore } from "./services/tipStore";
import type { Services } from "./services/types";
import { createWidgetPublisher } from "./widgets/widgetPublisher";

const services: Services = {
  ...createPlatformServices(),
  tipStore: unavailableTipStore,
  widgetPublisher: createWidgetPublisher(),
};

registerRootComponent(() => <AppRoot services={services} />);
