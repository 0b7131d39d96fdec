import { createStore, type StoreApi } from "zustand/vanilla";
import type { WidgetPublisher } from "@/services/types";
import type { WidgetSnapshot } from "@/types/widget";

export interface FakeWidgetPublisher extends WidgetPublisher {
  published: StoreApi<{ snapshot: WidgetSnapshot | null; publishCount: number }>;
}

export function createFakeWidgetPublisher(): FakeWidgetPublisher {
  const published: FakeWidgetPublisher["published"] = createStore(() => ({ snapshot: null, publishCount: 0 }));
  return {
    published,
    publishSnapshot: async (snapshot) =>
      published.setState(({ publishCount }) => ({ snapshot, publishCount: publishCount + 1 })),
  };
}
