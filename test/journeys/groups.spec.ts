import { createGroup, createPlayers } from '../support/actions';
import {
  captureScreen,
  expect,
  expectControls,
  expectTexts,
  fillFields,
  findText,
  readSharedText,
  tapControls,
  test,
} from '../support/browser';
import { extractLink } from '../support/mail';

async function openChat(openApp, actor) {
  const page = await openApp(actor);
  await tapControls(page, 'Groups', /^Test Crew/, /^Chat/);
  return page;
}

async function sendMessage(page, text) {
  await fillFields(page, { Message: text });
  await tapControls(page, 'Send');
}

test('a player joins a new invite group by its link', async ({ openApp }) => {
  const [admin, guest] = await createPlayers(2);
  const adminPage = await openApp(admin);
  await tapControls(adminPage, 'Groups', 'Create group');
  await fillFields(adminPage, { 'Group name': 'Night Shift' });
  await tapControls(adminPage, 'Create group', 'Invite players');

  const guestPage = await openApp(guest, {
    path: extractLink(await readSharedText(adminPage, 'Share invite link')),
  });
  await expectTexts(guestPage, 'Night Shift');
  await tapControls(guestPage, 'Join group');
  await expectTexts(guestPage, 'Crew · Invite only · 2 members');
});

test('two windows chat, with an unread dot and markup kept as text', async ({ openApp }) => {
  const [admin, member] = await createPlayers(2);
  await createGroup(admin, [member]);
  const [adminPage, memberPage] = await Promise.all([openChat(openApp, admin), openApp(member)]);
  await sendMessage(adminPage, '<b>Six?</b>');
  await expectControls(adminPage, /^You at/);

  await tapControls(memberPage, 'Groups', /^Test Crew.*unread messages/, 'Chat · New messages');
  await expectTexts(memberPage, '<b>Six?</b>');
  // The button reads "Chat" only once the messages are marked as read.
  await tapControls(memberPage, 'Back', 'Chat');
  await sendMessage(memberPage, 'Seven');
  await tapControls(adminPage, /Seven$/, 'Delete message');
  await expectTexts(memberPage, 'Message deleted');
});

test('a message that fails is kept and can be retried', async ({ openApp }) => {
  const [admin] = await createPlayers(1);
  await createGroup(admin);
  const page = await openChat(openApp, admin);
  await expectTexts(page, 'No messages yet');
  await page.context().setOffline(true);
  await sendMessage(page, 'Anyone?');
  await expectTexts(page, /^Not sent/, 'Reconnecting');
  await captureScreen(page, 'chat-offline');

  await page.context().setOffline(false);
  await tapControls(page, 'Retry sending');
  await expectControls(page, /^You at .*Anyone\?$/);
});

test('scrolling up loads older messages', async ({ openApp }) => {
  const [admin] = await createPlayers(1);
  const groupId = await createGroup(admin);
  for (let index = 0; index < 45; index++)
    await admin.call('sendMessage', {
      groupId,
      clientId: `message-${index}`,
      text: `Message ${index}`,
    });
  const page = await openChat(openApp, admin);
  await findText(page, 'Message 44').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(findText(page, /^Message 0$/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 15_000 });
});

test("a blocked player's messages are hidden", async ({ openApp }) => {
  const [viewer, blocker, member] = await createPlayers(3);
  const groupId = await createGroup(viewer, [blocker, member]);
  await blocker.call('sendMessage', { groupId, clientId: 'first', text: 'Hidden text' });
  await member.call('sendMessage', { groupId, clientId: 'first', text: 'Visible text' });
  await blocker.call('blockPlayer', { playerId: viewer.id });
  const page = await openChat(openApp, viewer);
  await expectTexts(page, 'Visible text');
  await expect(findText(page, 'Hidden text')).toBeHidden();
});

test('a removed member loses an open chat at once', async ({ openApp }) => {
  const [admin, member] = await createPlayers(2);
  await createGroup(admin, [member]);
  const [adminPage, memberPage] = await Promise.all([openApp(admin), openChat(openApp, member)]);
  await tapControls(
    adminPage,
    'Groups',
    /^Test Crew/,
    `Manage ${member.name}`,
    'Remove from group',
  );
  await expectTexts(memberPage, 'Members only');
});
