import type { ReactNode } from "react";
import { useEpisodeVisibility, useOpenedEpisode } from "@/hooks/useEpisode";
import { EpisodeView } from "./EpisodeView";

/** A sibling of the view, so that covering or uncovering SOS does not render all of it again. */
function VisibilityObserver({ onEnded }: { onEnded(): void }): ReactNode {
  useEpisodeVisibility(onEnded);
  return null;
}

/** Craving SOS. It needs no navigator, profile or database, and omits the parts that do when they are missing. */
export function SosScreen({ onClose }: { onClose(): void }): ReactNode {
  const episode = useOpenedEpisode();
  if (episode === undefined) return null;
  return (
    <>
      <VisibilityObserver onEnded={onClose} />
      {episode && <EpisodeView key={episode.event.id} episode={episode} onClose={onClose} />}
    </>
  );
}
