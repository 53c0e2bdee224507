import { randomUUID } from 'node:crypto';
import { createZonedInstant, type ActionInput } from '@jabstep/shared';
import { createFriendship, type Actor } from '../actors';
import type { SampleCourtIds, SamplePlayers } from './roster';
import { getRelativeDate, SAMPLE_CITY } from './setting';

function createSchedule(dayOffset: number, time: string) {
  const { timeZone } = SAMPLE_CITY;
  return {
    timeZone,
    startsAt: createZonedInstant(
      getRelativeDate(dayOffset).toISOString().slice(0, 10),
      time,
      timeZone,
    ).toISOString(),
  };
}

async function hostRun(
  host: Actor,
  attendees: Actor[],
  input: ActionInput<'createRun'>,
): Promise<void> {
  const { id: runId } = await host.call('createRun', input);
  for (const attendee of attendees) await attendee.call('joinRun', { runId });
}

/** Seeds friends, groups, chat and runs. Returns the id of the group that every player is in. */
export async function seedCommunity(
  players: SamplePlayers,
  courtIds: SampleCourtIds,
): Promise<string> {
  const { regular, rival, maya, tj, luis, nia, sam, ant } = players;
  for (const friend of [maya, luis, nia])
    await createFriendship(regular, friend, getRelativeDate(-20));
  await sam.call('requestFriend', { playerId: regular.id });

  const { id: groupId } = await regular.call(
    'createGroup',
    { name: 'Eastside Gym', type: 'gym', visibility: 'open' },
    getRelativeDate(-25),
  );
  for (const player of Object.values(players))
    await player.call('joinGroup', { groupId }, getRelativeDate(-24));
  const { id: crewId } = await rival.call(
    'createGroup',
    { name: 'Pier Pressure', type: 'crew', visibility: 'invite' },
    getRelativeDate(-10),
  );
  const { code } = await rival.call('getGroupInvite', { groupId: crewId });
  for (const player of [regular, nia]) await player.call('joinGroup', { groupId: crewId, code });

  const conversation: [Actor, string, number][] = [
    [maya, 'New nets are up. Who is in this week?', -1.2],
    [regular, 'I posted a run. Bring a light and a dark.', -1.19],
    [tj, 'In. Somebody bring a pump.', -0.05],
    [rival, 'Jay, I want that rematch first.', -0.02],
  ];
  for (const [author, text, dayOffset] of conversation)
    await author.call(
      'sendMessage',
      { groupId, clientId: randomUUID(), text },
      getRelativeDate(dayOffset),
    );

  await hostRun(maya, [regular, rival, luis, nia], {
    courtId: courtIds.pier,
    capacity: 10,
    ...createSchedule(1, '18:00'),
  });
  await hostRun(sam, [tj, ant, luis], {
    courtId: courtIds.dean,
    capacity: 4,
    ...createSchedule(2, '10:30'),
  });
  await hostRun(rival, [], {
    courtId: courtIds.greene,
    capacity: 6,
    minRating: 1050,
    ...createSchedule(3, '17:00'),
  });
  await hostRun(regular, [tj, maya], {
    courtId: courtIds.gym,
    groupId,
    capacity: 12,
    ...createSchedule(5, '19:30'),
  });
  await rival.call('createChallenge', {
    playerId: regular.id,
    courtId: courtIds.pier,
    ...createSchedule(2, '17:00'),
  });
  return groupId;
}
