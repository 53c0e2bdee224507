import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

/** The next full hour that is at least an hour away. */
export function getDefaultStart(): string {
  return startOfHour(addHours(new Date(), 2)).toISOString();
}
