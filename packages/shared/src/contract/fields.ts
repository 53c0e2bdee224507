import { boolean, number, object, string } from 'yup';
import {
  countCharacters,
  createSearchKey,
  isBlank,
  isSearchable,
  MIN_SEARCH_LENGTH,
  normalizeLine,
  normalizeParagraphs,
} from '../text';
import { isCalendarDate, isTimeZone } from '../time';

const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,127}$/;
const ISO_INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}:\d{2})$/;
// Bounds stored size: one grapheme cluster can hold any number of combining marks.
const MAX_CODE_UNITS_PER_CHARACTER = 12;
// The Web Mercator projection ends here.
const MAX_MAP_LATITUDE = 85.05;

interface TextFieldOptions {
  /** The subject of the error messages, such as "Name". */
  label: string;
  minLength?: number;
  maxLength: number;
  isMultiline?: boolean;
}

/** Optional user text. Blank input becomes `undefined`, so `.required()` rejects it. */
export function createTextField({
  label,
  minLength = 1,
  maxLength,
  isMultiline,
}: TextFieldOptions) {
  const normalize = isMultiline ? normalizeParagraphs : normalizeLine;
  const maxCodeUnits = maxLength * MAX_CODE_UNITS_PER_CHARACTER;
  return string()
    .typeError(`${label} must be text.`)
    .transform((value: unknown) => {
      if (typeof value !== 'string' || value.length > maxCodeUnits) return value;
      const text = normalize(value);
      return isBlank(text) ? undefined : text;
    })
    .test('length', (text, { createError }) => {
      if (typeof text !== 'string') return true;
      const length = text.length > maxCodeUnits ? Infinity : countCharacters(text);
      if (length < minLength)
        return createError({ message: `${label} needs at least ${minLength} characters.` });
      if (length > maxLength)
        return createError({ message: `${label} can have up to ${maxLength} characters.` });
      return true;
    });
}

/** Required text that is looked up by its search key, which therefore must not be empty. */
export function createNameField(options: TextFieldOptions, requiredMessage: string) {
  return createTextField(options)
    .required(requiredMessage)
    .test({
      name: 'searchable',
      message: `${options.label} needs more than punctuation.`,
      skipAbsent: true,
      test: (text) => createSearchKey(text) !== '',
    });
}

export function createIntegerField(label: string, min: number, max: number) {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

export function createEnumField<Value extends string>(values: readonly Value[], message: string) {
  return string<Value>().typeError(message).oneOf(values, message).required(message);
}

/** Returns the keys of a label table, which are the stored enum values. */
export function getEnumValues<Value extends string>(labels: Record<Value, unknown>): Value[] {
  return Object.keys(labels) as Value[];
}

const BROKEN_LINK_MESSAGE = 'That link or selection is not valid.';

export const idField = string()
  .typeError(BROKEN_LINK_MESSAGE)
  .matches(ID_PATTERN, BROKEN_LINK_MESSAGE)
  .required(BROKEN_LINK_MESSAGE);
export const optionalIdField = idField.optional().nullable();
export const cursorField = string().max(600, 'Refresh the list and try again.').nullable();
export const flagField = boolean().typeError('Choose on or off.');
export const emptyInputSchema = object({});

export const instantField = string()
  .required('Pick a date and time.')
  .test({
    name: 'instant',
    message: 'Pick a valid date and time.',
    skipAbsent: true,
    test: (text) =>
      ISO_INSTANT_PATTERN.test(text) && isCalendarDate(text.slice(0, 10)) && Date.parse(text) >= 0,
  });

export const timeZoneField = string().required('Your time zone is missing.').test({
  name: 'time-zone',
  message: 'That time zone is not recognised.',
  skipAbsent: true,
  test: isTimeZone,
});

export const searchQueryField = createTextField({ label: 'Search', maxLength: 40 })
  .required(`Type at least ${MIN_SEARCH_LENGTH} characters.`)
  .test({
    name: 'searchable',
    message: `Type at least ${MIN_SEARCH_LENGTH} characters.`,
    skipAbsent: true,
    test: isSearchable,
  });

export const cityField = createNameField(
  { label: 'City', minLength: 2, maxLength: 60 },
  'Enter a city.',
);

function createCoordinateField(limit: number) {
  const message = 'That position is not on the map.';
  return number()
    .typeError(message)
    .min(-limit, message)
    .max(limit, message)
    .required('Pick a spot on the map.');
}

export const latitudeField = createCoordinateField(MAX_MAP_LATITUDE);
export const longitudeField = createCoordinateField(180);
export const ratingField = createIntegerField('Rating', 0, 4000);
