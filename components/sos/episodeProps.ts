import type { EpisodeProgress } from "@/domain/cravingEpisode";

export interface EpisodeProps {
  episode: EpisodeProgress;
}
