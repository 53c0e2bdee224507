import { expect, test, vi } from 'vitest';
import { cancelPendingGames } from '../../functions/src/games/cancellation';
import { resumeModerationFollowUps } from '../../functions/src/moderation/followUps';
import { addHoursToNow, createPlayers, logGame, runJob } from '../support/actions';
import { createModerator } from '../support/consoleActions';
import { readGame } from '../support/database';

vi.mock('../../functions/src/games/cancellation', { spy: true });

test('the scheduled job completes a suspension that failed half-way', async () => {
  const [player, opponent] = await createPlayers(2);
  const gameId = await logGame(player, opponent);
  const moderator = await createModerator();
  cancelPendingGames.mockRejectedValueOnce(new Error('injected failure'));
  await expect(moderator.decide('suspendPlayer', { playerId: player.id })).rejects.toThrow(
    'injected failure',
  );

  await runJob(resumeModerationFollowUps, addHoursToNow(1));
  expect((await readGame(gameId)).status).toBe('cancelled');
});
