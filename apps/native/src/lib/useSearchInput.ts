import { searchQueryField } from '@jabstep/shared';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 200;

/** Returns the input of a search action, or `null` while `text` is not a valid query. */
export function useSearchInput(text: string): { query: string } | null {
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  return searchQueryField.isValidSync(text) && searchQueryField.isValidSync(query)
    ? { query }
    : null;
}
