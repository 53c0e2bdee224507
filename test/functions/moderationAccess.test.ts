import { moderationActions } from '@jabstep/shared';
import { range } from 'es-toolkit';
import { execa } from 'execa';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  addHoursToNow,
  createAccount,
  createPlayer,
  getRefusalReason,
  playConfirmedGame,
} from '../support/actions';
import {
  createHeldPlayer,
  createModerator,
  createSignal,
  disputeNewGame,
  fileReport,
  readAuditEntries,
} from '../support/consoleActions';
import { readPlayer } from '../support/database';

let moderator;
beforeAll(async () => {
  moderator = await createModerator();
});

function runScript(name, ...scriptArguments) {
  return execa('node', ['--import', 'tsx', `scripts/${name}.ts`, ...scriptArguments], {
    reject: false,
  });
}

test("every moderation action but a player's own lists needs the role", () => {
  const playerActions = Object.keys(moderationActions).filter(
    (name) => moderationActions[name].access !== 'moderator',
  );
  expect(playerActions).toEqual(['listOwnRulings', 'listOwnOpenCases']);
});

test('a player without the role cannot decide a dispute', async () => {
  const player = await createPlayer();
  const ruling = player.call('resolveDispute', {
    gameId: 'any',
    outcome: 'confirmed',
    note: 'Mine.',
  });
  expect(await getRefusalReason(ruling)).toBe('moderator_required');
});

test('a suspended moderator is refused', async () => {
  const suspendedModerator = await createModerator(await createPlayer());
  await moderator.decide('suspendPlayer', { playerId: suspendedModerator.id });
  expect(await getRefusalReason(suspendedModerator.call('listAuditLog'))).toBe('suspended');
});

describe('a moderator who is part of a case', () => {
  let party, other;
  beforeAll(async () => {
    const { player, reporter } = await createHeldPlayer(moderator);
    party = await createModerator(player);
    other = reporter;
  });

  test.each([
    [
      'their dispute',
      'resolveDispute',
      async () => ({ gameId: await disputeNewGame(other, party), outcome: 'cancelled' }),
    ],
    [
      'a report about them',
      'resolveReport',
      async () => ({ reportId: await fileReport(other, party), outcome: 'dismissed' }),
    ],
    [
      'a report by them',
      'resolveReport',
      async () => ({ reportId: await fileReport(party, other), outcome: 'upheld' }),
    ],
    [
      'a signal that names them',
      'closeSignal',
      async () => ({ signalId: await createSignal(other, [party]) }),
    ],
    [
      'their game',
      'reverseGames',
      async () => ({ gameIds: [await playConfirmedGame(other, party)] }),
    ],
    ['their hold', 'liftHold', () => ({ playerId: party.id })],
  ])('cannot rule on %s', async (_description, action, createInput) => {
    expect(await getRefusalReason(party.decide(action, await createInput()))).toBe(
      'conflict_of_interest',
    );
  });

  test('cannot open a report about them', async () => {
    const caseId = await fileReport(other, party);
    expect(await getRefusalReason(party.call('getCase', { kind: 'report', caseId }))).toBe(
      'conflict_of_interest',
    );
  });

  test.each(['getConductRecord', 'listAuditLog'])(
    'does not learn their reporter from %s',
    async (action) => {
      const reporter = await createPlayer();
      await moderator.decide('resolveReport', {
        reportId: await fileReport(reporter, party),
        outcome: 'dismissed',
      });
      const readAs = async (actor) =>
        JSON.stringify(await actor.call(action, { playerId: party.id }));
      expect(await readAs(moderator)).toContain(reporter.id);
      expect(await readAs(party)).not.toContain(reporter.id);
    },
  );

  test('is told so by getCase', async () => {
    const caseId = await disputeNewGame(other, party);
    expect((await party.call('getCase', { kind: 'dispute', caseId })).hasConflict).toBe(true);
  });
});

test('listCrashReports pages newest first', async () => {
  const messages = range(26).map((index) => `Crash ${index}`);
  await Promise.all(
    messages.map((message, index) =>
      moderator.call(
        'reportCrash',
        { message, platform: 'ios', appVersion: '1' },
        addHoursToNow(-index),
      ),
    ),
  );
  const firstPage = await moderator.call('listCrashReports');
  const lastPage = await moderator.call('listCrashReports', { cursor: firstPage.nextCursor });
  expect(firstPage.crashReports.map(({ message }) => message)).toEqual(messages.slice(0, 25));
  expect(lastPage).toMatchObject({ crashReports: [{ message: 'Crash 25' }], nextCursor: null });
});

describe.concurrent('operator commands', () => {
  test('moderator:grant grants the role by e-mail and logs it', async () => {
    const account = await createAccount();
    await runScript('grantModerator', account.email);
    expect(await getRefusalReason(account.call('listAuditLog'))).toBeNull();
    expect(await readAuditEntries(account.id)).toMatchObject([{ action: 'moderator_granted' }]);
  });

  test('moderator:grant --revoke applies to the next call', async () => {
    const account = await createModerator();
    await runScript('grantModerator', account.id, '--revoke');
    expect(await getRefusalReason(account.call('listAuditLog'))).toBe('moderator_required');
  });

  test('moderator:grant rejects a misspelled flag', async () => {
    expect(await runScript('grantModerator', moderator.email, '--revok')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });

  test.each([
    [[], 'active'],
    [['--confirm'], 'deleted'],
  ])('account:delete with flags %j leaves the player %s', async (flags, expectedStatus) => {
    const player = await createPlayer();
    const { stdout, stderr } = await runScript('deleteAccount', player.email, ...flags);
    expect(stdout + stderr).toContain(`uid=${player.id}`);
    expect((await readPlayer(player)).status).toBe(expectedStatus);
  });
});
