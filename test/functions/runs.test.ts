import { describe, expect, test } from 'vitest';
import { finishPastRuns } from '../../functions/src/runs/lifecycle';
import {
  addCourt,
  addHoursToNow,
  createGroup,
  createPlayers,
  createRun,
  getIds,
  getRefusalReason,
  logGame,
  runJob,
} from '../support/actions';
import { overwritePlayer, readDocument, readNotificationKinds } from '../support/database';

describe('runs', () => {
  test('of five players who race for the last place, one gets it', async () => {
    const [host, ...contenders] = await createPlayers(6);
    const runId = await createRun(host, { capacity: 2 });
    const reasons = await Promise.all(
      contenders.map((player) => getRefusalReason(player.call('joinRun', { runId }))),
    );
    expect(reasons.sort()).toEqual([null, 'run_full', 'run_full', 'run_full', 'run_full']);
    expect(await readDocument(`runHeadcounts/${runId}`)).toMatchObject({
      headcount: 2,
      status: 'full',
    });
  });

  test('repeating keeps the local time across a clock change', async () => {
    const [host] = await createPlayers(1);
    const now = new Date('2027-03-20T00:00:00Z');
    const runId = await createRun(
      host,
      { startsAt: '2027-03-23T11:10:00+01:00', timeZone: 'Europe/Berlin' },
      now,
    );
    const { id } = await host.call('repeatRun', { runId }, now);
    expect((await readDocument(`runs/${id}`)).startsAt).toEqual(
      new Date('2027-03-30T11:10:00+02:00'),
    );
  });

  test('repeating twice creates one copy', async () => {
    const [host] = await createPlayers(1);
    const runId = await createRun(host);
    await host.call('repeatRun', { runId });
    await host.call('repeatRun', { runId });
    expect((await host.call('listRuns', { scope: 'mine' })).runs).toHaveLength(2);
  });

  test.each([
    [{ startsAt: '2020-01-01T10:00:00Z' }, /in the future/],
    [{ startsAt: '2099-02-30T10:00:00Z' }, /valid date/],
    [{ capacity: 1 }, /from 2 to 30/],
    [{ capacity: 31 }, /from 2 to 30/],
    [{ timeZone: 'Mars/Olympus' }, /time zone/],
    [{ courtId: 'removed' }, /no longer listed/],
  ])('creating refuses %o', async (input, message) => {
    const [host] = await createPlayers(1);
    await expect(createRun(host, input)).rejects.toThrow(message);
  });

  test.each([
    [1099, 'rating_too_low'],
    [1100, null],
  ])('joining an 1100+ run at %i gives %s', async (rating, expected) => {
    const [host, player] = await createPlayers(2);
    await overwritePlayer(player, { rating });
    expect(
      await getRefusalReason(
        player.call('joinRun', { runId: await createRun(host, { minRating: 1100 }) }),
      ),
    ).toBe(expected);
  });

  test.each([
    ['updateRun', 'run_updated'],
    ['cancelRun', 'run_cancelled'],
  ])('%s is for the host and tells attendees', async (action, kind) => {
    const [host, attendee] = await createPlayers(2);
    const input = {
      runId: await createRun(host),
      courtId: await addCourt(host),
      startsAt: addHoursToNow(30).toISOString(),
      timeZone: 'UTC',
      capacity: 4,
    };
    await attendee.call('joinRun', input);
    expect(await getRefusalReason(attendee.call(action, input))).toBe('host_only');
    await host.call(action, input);
    expect(await readNotificationKinds(attendee)).toEqual([kind]);
  });

  test('a run is done three hours after its start', async () => {
    const [host] = await createPlayers(1);
    const runId = await createRun(host, { startsAt: addHoursToNow(1).toISOString() });
    await runJob(finishPastRuns, addHoursToNow(3.9));
    expect((await readDocument(`runs/${runId}`)).status).toBe('open');
    await runJob(finishPastRuns, addHoursToNow(4));
    expect((await readDocument(`runs/${runId}`)).status).toBe('done');
  });

  test('a host can find a finished run for a week', async () => {
    const [host] = await createPlayers(1);
    const runId = await createRun(host);
    expect(
      getIds((await host.call('listRuns', { scope: 'past' }, addHoursToNow(48))).runs),
    ).toEqual([runId]);
  });

  test('the average rating appears once three ratings are visible', async () => {
    const [host, second, third] = await createPlayers(3);
    const runId = await createRun(host);
    await overwritePlayer(third, { rating: 1300 });
    await second.call('joinRun', { runId });
    expect((await host.call('getRun', { runId })).averageRating).toBeNull();
    await third.call('joinRun', { runId });
    expect((await host.call('getRun', { runId })).averageRating).toBe(1100);
  });

  test('nearby lists runs within 25 km', async () => {
    const [host] = await createPlayers(1);
    const nearRunId = await createRun(host, {
      courtId: await addCourt(host, { lat: 10.22, lng: 10 }),
    });
    await createRun(host, { courtId: await addCourt(host, { lat: 10.23, lng: 10 }) });
    expect(
      getIds((await host.call('listRuns', { scope: 'nearby', lat: 10, lng: 10 })).runs),
    ).toEqual([nearRunId]);
  });

  test("only an admin posts a group's run", async () => {
    const [admin, member] = await createPlayers(2);
    expect(
      await getRefusalReason(createRun(member, { groupId: await createGroup(admin, [member]) })),
    ).toBe('admin_only');
  });

  test("an invite group's run is listed for members only", async () => {
    const [admin, member, outsider] = await createPlayers(3);
    const groupId = await createGroup(admin, [member], { visibility: 'invite' });
    const courtId = await addCourt(admin);
    const runId = await createRun(admin, { groupId, courtId });
    expect(getIds((await member.call('listRuns', { scope: 'my_groups' })).runs)).toEqual([runId]);
    expect(
      getIds((await member.call('listRuns', { scope: 'group', scopeId: groupId })).runs),
    ).toEqual([runId]);
    expect((await outsider.call('listRuns', { scope: 'court', scopeId: courtId })).runs).toEqual(
      [],
    );
  });
});

describe('challenges', () => {
  async function sendChallenge(challenger, invitee) {
    const input = {
      playerId: invitee.id,
      courtId: await addCourt(challenger),
      startsAt: addHoursToNow(2).toISOString(),
      timeZone: 'UTC',
    };
    return (await challenger.call('createChallenge', input)).id;
  }

  test.each(['getRun', 'joinRun', 'answerChallenge'])(
    '%s is refused to a third player',
    async (action) => {
      const [challenger, invitee, outsider] = await createPlayers(3);
      expect(
        await getRefusalReason(
          outsider.call(action, {
            runId: await sendChallenge(challenger, invitee),
            isAccepted: true,
          }),
        ),
      ).toBe('run_not_found');
    },
  );

  test('lapse at their start', async () => {
    const [challenger, invitee] = await createPlayers(2);
    const runId = await sendChallenge(challenger, invitee);
    expect(
      await getRefusalReason(
        invitee.call('answerChallenge', { runId, isAccepted: true }, addHoursToNow(2)),
      ),
    ).toBe('challenge_closed');
  });

  test('are closed by the sweep once lapsed', async () => {
    const [challenger, invitee] = await createPlayers(2);
    const runId = await sendChallenge(challenger, invitee);
    await runJob(finishPastRuns, addHoursToNow(2));
    expect((await readDocument(`runs/${runId}`)).isActive).toBe(false);
  });

  test('leave Home when declined', async () => {
    const [challenger, invitee] = await createPlayers(2);
    await invitee.call('answerChallenge', {
      runId: await sendChallenge(challenger, invitee),
      isAccepted: false,
    });
    expect((await challenger.call('getHome')).runs).toEqual([]);
  });

  test('stay on Home from acceptance until their game is logged', async () => {
    const [challenger, invitee] = await createPlayers(2);
    const runId = await sendChallenge(challenger, invitee);
    await invitee.call('answerChallenge', { runId, isAccepted: true });
    expect(getIds((await invitee.call('getHome')).runs)).toEqual([runId]);
    await logGame(challenger, invitee, { challengeId: runId });
    expect((await invitee.call('getHome')).runs).toEqual([]);
  });

  test('can be turned off', async () => {
    const [challenger, invitee] = await createPlayers(2);
    await invitee.call('updateSettings', { acceptsChallenges: false });
    expect(await getRefusalReason(sendChallenge(challenger, invitee))).toBe('challenges_off');
  });

  test('are limited to one unanswered per pair', async () => {
    const [first, second] = await createPlayers(2);
    await sendChallenge(first, second);
    expect(await getRefusalReason(sendChallenge(second, first))).toBe('challenge_exists');
  });
});
