import { randomUUID } from 'node:crypto';
import { MAX_RADIUS_KM } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { listCourtPins, readTiles } from '../discover/tiles';
import { assertNoSlurs } from '../platform/slurFilter';
import { runTransaction } from '../platform/transaction';
import { registerCity } from '../players/cities';
import { COURT_PAGE_SIZE, readCityCourts, readNearbyCourts, searchCourts } from './queries';
import { saveCourt } from './store';

export const addCourt: Handler<'addCourt'> = async (details, { now }) => {
  await assertNoSlurs('name', details.name);
  await assertNoSlurs('city', details.city);
  const id = randomUUID();
  await runTransaction((transaction) =>
    saveCourt(transaction, {
      ...details,
      id,
      placeRef: `jabstep:${id}`,
      credit: null,
      createdAt: now,
    }),
  );
  await registerCity(details.city);
  return { id };
};

export const findCourts: Handler<'findCourts'> = async ({ query, lat, lng }, { viewer }) => {
  if (query) return { courts: await searchCourts(query, viewer.cityKey) };
  if (lat === undefined || lng === undefined)
    return { courts: await readCityCourts(viewer.cityKey) };
  const tiles = await readTiles({ lat, lng }, MAX_RADIUS_KM);
  const pins = listCourtPins(tiles, { lat, lng }, MAX_RADIUS_KM);
  return { courts: await readNearbyCourts(pins.slice(0, COURT_PAGE_SIZE)) };
};
