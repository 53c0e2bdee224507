import { number, object } from 'yup';
import { declareResult, type ActionDefinitions, type PageInfo } from '../contract/definition';
import {
  cursorField,
  flagField,
  latitudeField,
  longitudeField,
  ratingField,
} from '../contract/fields';
import type { NearbyCourt } from '../courts/actions';
import type { CourtPin } from '../courts/model';
import type { Coordinates } from '../geo';
import type { VisiblePlayerCard } from '../players/model';

export const DISCOVER_RADII_KM = [1, 5, 10, 25] as const;
export const MAX_RADIUS_KM = 25;

const RADIUS_MESSAGE = 'Pick a distance of 1, 5, 10 or 25 km.';

export const discoverFiltersSchema = object({
  minRating: ratingField,
  maxRating: ratingField.test(
    'range',
    'The highest rating cannot be below the lowest.',
    (maxRating, context) => {
      const { minRating } = context.parent as { minRating?: number };
      return maxRating === undefined || minRating === undefined || minRating <= maxRating;
    },
  ),
  friendsOnly: flagField,
});

export interface DiscoveredPlayer extends VisiblePlayerCard {
  /** `location` and `distanceKm` are `null` in the home-city list. */
  location: Coordinates | null;
  distanceKm: number | null;
  winChance: number;
}

export interface DiscoverPage extends PageInfo {
  players: DiscoveredPlayer[];
  courts: NearbyCourt[];
  /** Positions of all courts in range, for the map. Filled on the first page only. */
  courtPins: CourtPin[];
  /** One cursor advances both lists, so this says which of them it can still extend. */
  hasMore: { players: boolean; courts: boolean };
}

export const discoverActions = {
  discover: {
    access: 'player',
    rateLimit: 'read',
    input: discoverFiltersSchema.shape({
      lat: latitudeField,
      lng: longitudeField,
      radiusKm: number()
        .typeError(RADIUS_MESSAGE)
        .oneOf<number>(DISCOVER_RADII_KM, RADIUS_MESSAGE)
        .required(RADIUS_MESSAGE),
      cursor: cursorField,
    }),
    result: declareResult<DiscoverPage>(),
  },
  discoverHomeCity: {
    access: 'player',
    rateLimit: 'read',
    input: discoverFiltersSchema.shape({ cursor: cursorField }),
    result: declareResult<DiscoverPage>(),
  },
} satisfies ActionDefinitions;
