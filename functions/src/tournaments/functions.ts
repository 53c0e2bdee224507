import { removeLapsedChallenges } from '@jabstep/shared';
import { scanQuery } from '../platform/firestore';
import { defineJob } from '../platform/schedule';
import { runTransaction } from '../platform/transaction';
import { commitTournament, lockTournament } from './changes';
import { announceResult, pendingAnnouncements } from './notifications';
import { tournaments } from './store';

export const lapseLadderChallenges = defineJob({ schedule: 'every 60 minutes' }, async (now) => {
  const overdueLadders = tournaments.where('nextLapseAt', '<=', now).orderBy('nextLapseAt');
  for await (const snapshots of scanQuery(overdueLadders)) {
    for (const { id } of snapshots) {
      await runTransaction(async (transaction) => {
        const tournament = await lockTournament(transaction, id);
        if (!tournament) return;
        removeLapsedChallenges(tournament, now);
        await commitTournament(transaction, tournament, { now });
      });
    }
  }
});

export const announceTournamentResults = defineJob({ schedule: 'every 5 minutes' }, async (now) => {
  for await (const snapshots of scanQuery(pendingAnnouncements)) {
    for (const { id } of snapshots) await announceResult(id, now);
  }
});
