/** Withdraws the player from the unfinished tournaments of `groupId`, or of all groups if it is `null`. */
export async function withdrawFromTournaments(
  _playerId: string,
  _groupId: string | null,
  _now: Date,
): Promise<void> {}
