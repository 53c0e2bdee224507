import type { Playstyle, Position } from '@jabstep/shared';
import { createAccount, createPlayer, type Actor } from '../actors';
import { TEST_LOGINS } from '../logins';
import { createRandom } from '../random';
import { getRelativeDate, SAMPLE_CITY } from './setting';

const PLAYER_SPREAD_DEGREES = 0.055;

export async function seedPlayers() {
  const random = createRandom(1);
  const joinedAt = getRelativeDate(-30);
  const drawOffset = () => (random.drawFraction() - 0.5) * PLAYER_SPREAD_DEGREES;

  async function addPlayer(
    displayName: string,
    position: Position,
    playstyle: Playstyle,
    email?: string,
  ) {
    const player = await createPlayer(
      { displayName, position, playstyle, homeCity: SAMPLE_CITY.name, email },
      joinedAt,
    );
    await player.call('setPrivacy', { locationVis: 'everyone' });
    await player.call('setLocation', {
      lat: SAMPLE_CITY.center.lat + drawOffset(),
      lng: SAMPLE_CITY.center.lng + drawOffset(),
    });
    return player;
  }

  const players = {
    regular: await addPlayer('Jay Rook', 'PG', 'playmaker', TEST_LOGINS.regular),
    rival: await addPlayer('Dre O', 'SF', 'slasher', TEST_LOGINS.rival),
    maya: await addPlayer('Maya K', 'PG', 'shooter'),
    tj: await addPlayer('TJ Hoops', 'C', 'post_scorer'),
    luis: await addPlayer('Luis Peña', 'SG', 'shooter'),
    nia: await addPlayer('Nia', 'SF', 'two_way'),
    sam: await addPlayer('Sam W', 'PF', 'defender'),
    ant: await addPlayer('Big Ant the Landlord', 'C', 'defender'),
    ghost: await addPlayer('Ghost', 'SG', 'slasher'),
  };
  await players.regular.call('setLocation', SAMPLE_CITY.center);
  await players.ghost.call('setPrivacy', { profileVis: 'friends', historyVis: 'only_me' });
  await createPlayer({
    displayName: 'Rookie',
    homeCity: SAMPLE_CITY.name,
    email: TEST_LOGINS.rookie,
  });
  await createAccount(TEST_LOGINS.withoutPlayer);
  return players;
}

export async function seedCourts(actor: Actor) {
  async function addCourt(name: string, lat: number, lng: number) {
    const { id } = await actor.call('addCourt', {
      name,
      kind: name.endsWith('Gym') ? 'gym' : 'park',
      lat,
      lng,
      city: SAMPLE_CITY.name,
    });
    return id;
  }
  return {
    pier: await addCourt('Pier 2', 40.6995, -73.9985),
    greene: await addCourt('Fort Greene Park', 40.6925, -73.9775),
    dean: await addCourt('Dean Playground', 40.681, -73.9725),
    parade: await addCourt('Parade Ground', 40.6505, -73.9675),
    gym: await addCourt('Eastside Gym', 40.6785, -73.9385),
  };
}

export type SamplePlayers = Awaited<ReturnType<typeof seedPlayers>>;
export type SampleCourtIds = Awaited<ReturnType<typeof seedCourts>>;
