import type { Actor } from '../actors';
import type { SamplePlayers } from './roster';

export async function seedModeration(_players: SamplePlayers, _moderator: Actor): Promise<void> {}
