import type { Coordinates } from '../geo';

export const COURT_KIND_LABELS = { park: 'Park', gym: 'Gym' } as const;
export type CourtKind = keyof typeof COURT_KIND_LABELS;

export const DUPLICATE_COURT_WARNING_KM = 0.075;

/** The `courts/{id}` document. */
export interface Court extends Coordinates {
  id: string;
  /** The court's identifier in its source, or `jabstep:{id}` if a player added it. */
  placeRef: string;
  name: string;
  kind: CourtKind;
  city: string;
  /** Attribution for imported data. */
  credit: string | null;
  createdAt: Date;

  // Derived from the fields above, for queries.
  cityKey: string;
  searchKey: string;
  searchPrefixes: string[];
}

export type CourtPin = Pick<Court, 'id' | 'lat' | 'lng'>;
export type CourtSummary = Pick<Court, 'id' | 'lat' | 'lng' | 'name' | 'kind' | 'city' | 'credit'>;
