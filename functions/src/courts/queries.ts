import { createSearchKey, type Court, type NearbyCourt } from '@jabstep/shared';
import { uniqBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { readDocumentsById, readQuery } from '../platform/firestore';
import { courts, summarizeCourt } from './store';

export const COURT_PAGE_SIZE = 20;

export async function readNearbyCourts(
  pins: { id: string; distanceKm: number }[],
): Promise<NearbyCourt[]> {
  const courtsById = await readDocumentsById(
    courts,
    pins.map(({ id }) => id),
  );
  return pins.flatMap(({ id, distanceKm }) => {
    const court = courtsById.get(id);
    return court ? [{ ...summarizeCourt(court), distanceKm }] : [];
  });
}

async function readCourtsByName(query: Query<Court>): Promise<NearbyCourt[]> {
  const matches = await readQuery(query.orderBy('searchKey').limit(COURT_PAGE_SIZE));
  return matches.map((court) => ({ ...summarizeCourt(court), distanceKm: null }));
}

export function readCityCourts(cityKey: string): Promise<NearbyCourt[]> {
  return readCourtsByName(courts.where('cityKey', '==', cityKey));
}

/** Matches in `preferredCityKey` come first. */
export async function searchCourts(
  searchText: string,
  preferredCityKey: string,
): Promise<NearbyCourt[]> {
  const query = courts.where('searchPrefixes', 'array-contains', createSearchKey(searchText));
  const matches = await Promise.all([
    readCourtsByName(query.where('cityKey', '==', preferredCityKey)),
    readCourtsByName(query),
  ]);
  return uniqBy(matches.flat(), ({ id }) => id);
}
