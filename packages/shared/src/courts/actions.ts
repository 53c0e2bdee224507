import { object } from 'yup';
import { declareResult, type ActionDefinitions, type CreatedResult } from '../contract/definition';
import {
  cityField,
  createEnumField,
  createNameField,
  getEnumValues,
  latitudeField,
  longitudeField,
  searchQueryField,
} from '../contract/fields';
import { COURT_KIND_LABELS, type CourtSummary } from './model';

export const addCourtSchema = object({
  name: createNameField({ label: 'Court name', minLength: 2, maxLength: 80 }, 'Name the court.'),
  kind: createEnumField(getEnumValues(COURT_KIND_LABELS), 'Pick park or gym.'),
  lat: latitudeField,
  lng: longitudeField,
  city: cityField,
});

export type NearbyCourt = CourtSummary & { distanceKm: number | null };

export const courtActions = {
  addCourt: {
    access: 'player',
    rateLimit: 'rareWrite',
    input: addCourtSchema,
    result: declareResult<CreatedResult>(),
  },
  /** Finds courts by `query`, else nearest to `lat` and `lng`, else in the caller's home city. */
  findCourts: {
    access: 'player',
    rateLimit: 'read',
    input: object({
      query: searchQueryField.optional(),
      lat: latitudeField.optional(),
      lng: longitudeField.optional(),
    }),
    result: declareResult<{ courts: NearbyCourt[] }>(),
  },
} satisfies ActionDefinitions;
