import type { ActionDefinitions } from '../contract/definition';
import type { PlayerCard } from '../players/model';

/** A match of the viewer's that is ready for a game to be logged. */
export interface UpcomingMatch {
  id: string;
  tournamentId: string;
  tournamentName: string;
  roundName: string;
  opponent: PlayerCard;
  scheduledAt: string;
}

export const tournamentActions = {} satisfies ActionDefinitions;
