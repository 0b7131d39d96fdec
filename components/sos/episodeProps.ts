import type { Episode } from "@/domain/cravingEpisode";

export interface EpisodeProps {
  episode: Episode;
}
