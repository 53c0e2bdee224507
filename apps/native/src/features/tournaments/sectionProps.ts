import type { TournamentDetails } from '@jabstep/shared';
import type { Loadable } from '../../lib/data/live';

/** The props of each section of the tournament screen. `tournament` is the data of `query`. */
export interface SectionProps {
  query: Loadable<TournamentDetails>;
  tournament: TournamentDetails;
  onSelectMatch: (matchId: string) => void;
}
