import { deriveId, createSearchKey, createSearchPrefixes } from '@jabstep/shared';
import type { Handler } from '../api/context';
import { getCollection, readDocument, readQuery } from '../platform/firestore';

const MAX_SUGGESTIONS = 5;

const cities = getCollection<{ id: string; name: string; searchPrefixes: string[] }>('cities');

export function getCityReference(cityName: string) {
  return cities.doc(deriveId(createSearchKey(cityName)));
}

/** Adds `cityName` to the suggestions unless an equivalent spelling is already there. */
export async function registerCity(cityName: string): Promise<void> {
  const reference = getCityReference(cityName);
  if (await readDocument(reference)) return;
  await reference.set({
    id: reference.id,
    name: cityName,
    searchPrefixes: createSearchPrefixes(cityName),
  });
}

export const suggestCities: Handler<'suggestCities'> = async ({ query }) => {
  const matches = await readQuery(
    cities.where('searchPrefixes', 'array-contains', createSearchKey(query)).limit(MAX_SUGGESTIONS),
  );
  return { cities: matches.map(({ id, name }) => ({ id, name })) };
};
