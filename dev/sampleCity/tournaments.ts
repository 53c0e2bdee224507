import type { SamplePlayers } from './roster';

export async function seedTournaments(_players: SamplePlayers, _groupId: string): Promise<void> {}
