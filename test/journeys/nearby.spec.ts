import {
  addCourt,
  createFriendship,
  createPlayer,
  createPlayers,
  createRun,
} from '../support/actions';
import {
  captureScreen,
  createLocationOptions,
  expect,
  expectControls,
  expectTexts,
  fillFields,
  findText,
  tapControls,
  test,
} from '../support/browser';
import { createEmptyCity, readPhoneStorage } from './steps';

test("check 8, privacy: Only me takes a player out of another user's Discover", async ({
  openApp,
}) => {
  const { homeCity, location } = createEmptyCity();
  const [player, viewer] = await createPlayers(2, { homeCity });
  const [page, viewerPage] = await Promise.all(
    [player, viewer].map((actor) => openApp(actor, createLocationOptions(location))),
  );
  await tapControls(
    page,
    'Discover',
    'Show me on the map',
    'Everyone',
    'I am 18 or over',
    'Me',
    'Settings',
    /^Privacy, Who/,
  );
  await expectTexts(page, /Your position is stored/);
  await tapControls(viewerPage, 'Discover');
  await expectControls(viewerPage, `Pin: ${player.name}`);

  await page.getByRole('radiogroup', { name: 'Location' }).getByLabel('Only me').click();
  await expectTexts(page, /No position is stored/);
  await tapControls(viewerPage, 'Home', 'Discover');
  await expectTexts(viewerPage, 'Nobody here yet');
});

test('with location refused, Discover lists the home city', async ({ openApp }) => {
  const [player, neighbor] = await createPlayers(2, { homeCity: createEmptyCity().homeCity });
  const page = await openApp(player, { permissions: [] });
  await page.context().grantPermissions([]);
  await tapControls(page, 'Discover', 'Enable location', 'Friends');
  await expectTexts(page, neighbor.name, /Location was not allowed/);
});

test('the phone stores results for the latest position only', async ({ openApp }) => {
  const page = await openApp(await createPlayer(), createLocationOptions({ lat: 45, lng: 0 }));
  await tapControls(page, 'Discover');
  await expect.poll(() => readPhoneStorage(page)).toContain('"lat":45,');

  await page.context().setGeolocation({ latitude: 54, longitude: 0 });
  await page.reload();
  await tapControls(page, 'Discover');
  await expect.poll(() => readPhoneStorage(page)).toContain('"lat":54,');
  expect(await readPhoneStorage(page)).not.toContain('"lat":45,');
});

test('a rating filter narrows Discover', async ({ openApp }) => {
  const [player, neighbor] = await createPlayers(2, { homeCity: createEmptyCity().homeCity });
  await createFriendship(player, neighbor);
  const page = await openApp(player);
  await tapControls(page, 'Discover', 'Filters', 'Friends only', 'Apply');
  await expectTexts(page, neighbor.name);
  await tapControls(page, 'Filters, on');
  await fillFields(page, { 'Lowest rating': ' 1100 ' });
  await tapControls(page, 'Apply');
  await expectTexts(page, 'No player matches your filters.');
});

test('a cluster zooms into pins, and a pin opens its court', async ({ openApp }) => {
  const { location } = createEmptyCity();
  const player = await createPlayer();
  for (const offset of [0, 0.004])
    await addCourt(player, { ...location, lng: location.lng + 0.02 + offset });
  const page = await openApp(player, createLocationOptions(location));
  await tapControls(page, 'Discover', 'Cluster: 2 courts', 'Pin: court');
  await expectControls(page, 'Create run here');
});

test('a court added from Log Game warns of one within 75 m and can then be picked', async ({
  openApp,
}) => {
  const { location } = createEmptyCity();
  const player = await createPlayer();
  await addCourt(player, { ...location, lat: location.lat + 0.0005 });
  const page = await openApp(player, createLocationOptions(location));
  await tapControls(page, 'Log game', /pick a court/, 'Add a court', 'I am standing on it');
  await expectTexts(page, 'Test Court is already listed within 75 m of this spot.');
  await fillFields(page, { 'Court name': 'Back Hoop' });
  await captureScreen(page, 'add-court-duplicate');

  await tapControls(page, 'Add anyway', /^Back Hoop, Nearest/);
  await expectControls(page, 'Back Hoop, pick a court');
});

test('a run fills and reopens across two windows', async ({ openApp }) => {
  const { homeCity, location } = createEmptyCity();
  const [host, guest] = await createPlayers(2, { homeCity });
  await addCourt(host, { ...location, name: `${homeCity} Park`, city: homeCity });
  const [hostPage, guestPage] = await Promise.all([openApp(host), openApp(guest)]);
  await tapControls(hostPage, 'Runs', 'Create run', /pick a court/);
  await fillFields(hostPage, { 'Search courts': homeCity });
  await tapControls(
    hostPage,
    new RegExp(`^${homeCity} Park`),
    ...Array(8).fill('Decrease capacity'),
    'Post run',
  );
  await expectTexts(hostPage, '1 of 2 going');

  await tapControls(guestPage, 'Runs', /1 of 2 going/, 'Join run');
  await expectTexts(hostPage, '2 of 2 going', /^Full$/, guest.name);
  await tapControls(guestPage, 'Leave run');
  await expectTexts(hostPage, '1 of 2 going', /^Open$/);
  await expect(findText(hostPage, guest.name)).toBeHidden();
});

test('editing a run into the past shows the reason beside the field', async ({ openApp }) => {
  const host = await createPlayer();
  const page = await openApp(host, { path: `/run/${await createRun(host)}` });
  await tapControls(page, 'Manage run', 'Edit');
  await fillFields(page, { 'Start date': '2020-01-01' });
  await tapControls(page, 'Save');
  await expectTexts(page, 'Pick a start in the future.');
});
