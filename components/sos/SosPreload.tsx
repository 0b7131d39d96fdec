import { useState, type ReactNode } from "react";
import { DiscardedRender } from "@/components/ui/DiscardedRender";
import { createEpisode } from "@/domain/cravingEpisode";
import { useCravingHistory } from "@/hooks/useCravingQueries";
import { EpisodeView } from "./EpisodeView";

/** Runs the query and the rendering code of SOS. Its episode never reaches the store. */
export function SosPreload(): ReactNode {
  const [episode] = useState(() => createEpisode("preload", 1, Date.now()));
  useCravingHistory();
  return (
    <DiscardedRender>
      <EpisodeView episode={episode} onClose={() => undefined} />
    </DiscardedRender>
  );
}
