import { calculateDistanceKm, snapToGrid, type NearbyCourt } from '@jabstep/shared';
import { useActionQuery } from '../../lib/data/actions';
import type { Loadable } from '../../lib/data/live';
import { useDeviceLocation } from '../../lib/location';

/** The nearest courts, or the home city's without a position. */
export function useSuggestedCourts(): Loadable<{ courts: NearbyCourt[] }> {
  const { position } = useDeviceLocation();
  const { data, error, refetch } = useActionQuery(
    'findCourts',
    position ? snapToGrid(position) : {},
    { isSilent: true },
  );
  if (!data || !position) return { data, error, refetch };
  // The server knows only the snapped position, so the phone refines the order.
  const courts = data.courts
    .map((court) => ({ ...court, distanceKm: calculateDistanceKm(position, court) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return { data: { courts }, error, refetch };
}
