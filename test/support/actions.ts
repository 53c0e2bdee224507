import { addMilliseconds, getRefusal, HOUR_MS } from '@jabstep/shared';
import { createPlayer } from '../../dev/actors';

export * from '../../dev/actors';

export async function createPlayers(count, options = {}) {
  const players = [];
  for (let index = 0; index < count; index++) players.push(await createPlayer(options));
  return players;
}

/** Resolves to the call's `details.reason`, or to `null` if it succeeded. Other errors propagate. */
export async function getRefusalReason(call) {
  try {
    await call;
    return null;
  } catch (error) {
    if (!getRefusal(error)) throw error;
    return getRefusal(error).reason;
  }
}

export function addHoursToNow(hours) {
  return addMilliseconds(new Date(), hours * HOUR_MS);
}

export function runJob(job, now = new Date()) {
  return job.run({ scheduleTime: now.toISOString() });
}

export async function addCourt(actor, options = {}) {
  return (
    await actor.call('addCourt', {
      name: 'Test Court',
      kind: 'park',
      lat: 52.52,
      lng: 13.4,
      city: 'Testville',
      ...options,
    })
  ).id;
}

export async function createRun(host, options = {}, now = undefined) {
  const courtId = options.courtId ?? (await addCourt(host));
  return (
    await host.call(
      'createRun',
      {
        startsAt: addHoursToNow(24).toISOString(),
        timeZone: 'Europe/Berlin',
        capacity: 10,
        ...options,
        courtId,
      },
      now,
    )
  ).id;
}

/** Creates a group, open unless `options` says otherwise, and has `members` join in order. */
export async function createGroup(admin, members = [], options = {}) {
  const { id: groupId } = await admin.call('createGroup', {
    name: 'Test Crew',
    type: 'crew',
    visibility: 'open',
    ...options,
  });
  const { code } = await admin.call('getGroupInvite', { groupId });
  for (const member of members) await member.call('joinGroup', { groupId, code });
  return groupId;
}

export function getIds(items) {
  return items.map(({ id }) => id);
}
