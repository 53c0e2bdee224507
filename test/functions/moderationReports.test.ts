import { beforeAll, describe, expect, test } from 'vitest';
import {
  createPlayers,
  getIds,
  getRefusalReason,
  logGame,
  playConfirmedGame,
} from '../support/actions';
import {
  createHeldPlayer,
  createModerator,
  disputeNewGame,
  fileReport,
  NOTE,
  postMessage,
  upholdNewReport,
} from '../support/consoleActions';
import {
  overwritePlayer,
  readDocument,
  readGame,
  readNotificationKinds,
  readPlayer,
} from '../support/database';

let moderator;
beforeAll(async () => {
  moderator = await createModerator();
});

describe('an upheld report of a message that two players reported', () => {
  let author, reporters, message, reportIds;
  beforeAll(async () => {
    [author, ...reporters] = await createPlayers(3);
    message = await postMessage(author, reporters, 'A threat.');
    reportIds = await Promise.all(
      reporters.map((reporter) => fileReport(reporter, author, message)),
    );
    await moderator.decide('resolveReport', { reportId: reportIds[0], outcome: 'upheld' });
  });

  test('costs 10 credibility once', async () => {
    expect((await readPlayer(author)).credibility).toBe(40);
  });

  test('closes and logs the other report too', async () => {
    expect(await moderator.call('getCase', { kind: 'report', caseId: reportIds[1] })).toMatchObject(
      {
        isOpen: false,
        decision: { action: 'report_duplicate', moderatorEmail: moderator.email, note: NOTE },
      },
    );
  });

  test('erases the text from the reports and the chat', async () => {
    for (const reportId of reportIds)
      expect((await readDocument(`reports/${reportId}`)).message.text).toBeNull();
    expect(
      (await readDocument(`groups/${message.groupId}/messages/${message.messageId}`)).text,
    ).toBeNull();
  });

  test('notifies both reporters', async () => {
    for (const reporter of reporters)
      expect(await readNotificationKinds(reporter)).toEqual(['report_actioned']);
  });

  test('shows the author the reason but neither a reporter nor the note', async () => {
    expect((await author.call('listOwnRulings')).rulings).toMatchObject([
      { kind: 'report_upheld', reportReason: 'harassment', otherPlayerId: null, note: null },
    ]);
  });
});

describe('resolveReport', () => {
  test('does not penalize a later report of an already penalized game', async () => {
    const [target, reporter] = await createPlayers(2);
    const gameId = await logGame(target, reporter);
    await upholdNewReport(moderator, reporter, target, { gameId });
    await upholdNewReport(moderator, reporter, target, { gameId });
    expect((await readPlayer(target)).credibility).toBe(40);
  });

  test('penalizes reports of different games separately', async () => {
    const [target, reporter] = await createPlayers(2);
    await upholdNewReport(moderator, reporter, target, { gameId: await logGame(target, reporter) });
    await upholdNewReport(moderator, reporter, target, { gameId: await logGame(target, reporter) });
    expect((await readPlayer(target)).credibility).toBe(30);
  });

  test.each([
    ['dismissed', 'report_dismissed'],
    ['duplicate', 'report_actioned'],
  ])('with outcome %s costs nothing and tells only the reporter', async (outcome, kind) => {
    const [target, reporter] = await createPlayers(2);
    await moderator.decide('resolveReport', {
      reportId: await fileReport(reporter, target),
      outcome,
    });
    expect((await readPlayer(target)).credibility).toBe(50);
    expect(await readNotificationKinds(target)).toEqual([]);
    expect((await reporter.call('listOwnRulings')).rulings).toMatchObject([{ kind }]);
  });

  test('refuses a second ruling', async () => {
    const reportId = await upholdNewReport(moderator, ...(await createPlayers(2)));
    const ruling = moderator.decide('resolveReport', { reportId, outcome: 'dismissed' });
    expect(await getRefusalReason(ruling)).toBe('case_closed');
  });
});

test('a report case shows the message after its author deleted it', async () => {
  const [author, reporter] = await createPlayers(2);
  const message = await postMessage(author, [reporter], 'A threat.');
  const caseId = await fileReport(reporter, author, message);
  await author.call('deleteMessage', message);
  const { evidence } = await moderator.call('getCase', { kind: 'report', caseId });
  expect(evidence.report.message.text).toBe('A threat.');
});

test('listOwnOpenCases lists disputes and filed reports, but no report about the player', async () => {
  const [player, opponent] = await createPlayers(2);
  const gameId = await disputeNewGame(player, opponent);
  const reportId = await fileReport(player, opponent);
  await fileReport(opponent, player);
  expect(getIds((await player.call('listOwnOpenCases')).cases)).toEqual([reportId, gameId]);
});

describe('a player whom a penalty takes below 20', () => {
  let player, reporter;
  beforeAll(async () => {
    ({ player, reporter } = await createHeldPlayer(moderator));
  });

  test('cannot log a game', async () => {
    expect(await getRefusalReason(logGame(player, reporter))).toBe('credibility_hold');
  });

  test('sees the hold above the penalty that caused it', async () => {
    expect((await player.call('listOwnRulings')).rulings).toMatchObject([
      { kind: 'hold_placed' },
      { kind: 'report_upheld' },
    ]);
  });

  test('has an open review that lists the penalty', async () => {
    expect(await readDocument(`holdReviews/${player.id}`)).toBeDefined();
    expect(await moderator.call('getCase', { kind: 'hold', caseId: player.id })).toMatchObject({
      isOpen: true,
      evidence: { penalties: [{ credibilityDelta: -10 }] },
    });
  });

  test('can dispute a game', async () => {
    expect((await readGame(await disputeNewGame(reporter, player))).status).toBe('disputed');
  });

  test('stays held after confirming a game that restores 20', async () => {
    await playConfirmedGame(reporter, player);
    expect(await readPlayer(player)).toMatchObject({ credibility: 20, heldAt: expect.any(Date) });
  });
});

describe('a hold', () => {
  test('is not placed at exactly 20', async () => {
    const [player, reporter] = await createPlayers(2);
    await overwritePlayer(player, { credibility: 30 });
    await upholdNewReport(moderator, reporter, player);
    expect(await readPlayer(player)).toMatchObject({ credibility: 20, heldAt: null });
  });

  test('ends with its review when a moderator lifts it', async () => {
    const { player, reporter } = await createHeldPlayer(moderator);
    await moderator.decide('liftHold', { playerId: player.id });
    expect(await getRefusalReason(logGame(player, reporter))).toBeNull();
    expect(await readDocument(`holdReviews/${player.id}`)).toBeUndefined();
  });

  test('shows its own decision after a later one about the player', async () => {
    const { player } = await createHeldPlayer(moderator);
    await moderator.decide('liftHold', { playerId: player.id });
    await moderator.decide('resetPlayerName', { playerId: player.id });
    const { decision } = await moderator.call('getCase', { kind: 'hold', caseId: player.id });
    expect(decision.action).toBe('hold_lifted');
  });

  test('is restored by a further penalty below 20', async () => {
    const { player, reporter } = await createHeldPlayer(moderator);
    await moderator.decide('liftHold', { playerId: player.id });
    await upholdNewReport(moderator, reporter, player);
    expect(await readPlayer(player)).toMatchObject({ credibility: 9, heldAt: expect.any(Date) });
  });

  test('is out of the queue only while the player is suspended', async () => {
    const { player } = await createHeldPlayer(moderator);
    await moderator.decide('suspendPlayer', { playerId: player.id });
    expect(await readDocument(`holdReviews/${player.id}`)).toBeUndefined();
    await moderator.decide('reinstatePlayer', { playerId: player.id });
    expect(await readDocument(`holdReviews/${player.id}`)).toBeDefined();
  });
});
