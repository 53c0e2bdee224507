import { COURT_KIND_LABELS, formatDistance, type CourtSummary } from '@jabstep/shared';
import { useQueryClient } from '@tanstack/react-query';
import { cacheCourt } from '../../lib/data/names';
import { joinDetails } from '../../lib/format';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

interface CourtRowProps {
  court: CourtSummary & { distanceKm?: number | null };
  note?: string;
  onPress: () => void;
}

export function CourtRow({ court, note, onPress }: CourtRowProps) {
  const queryClient = useQueryClient();
  return (
    <ListRow
      title={court.name}
      subtitle={joinDetails(
        note,
        COURT_KIND_LABELS[court.kind],
        typeof court.distanceKm === 'number' ? formatDistance(court.distanceKm) : court.city,
      )}
      leading={
        <Icon
          name={court.kind === 'gym' ? 'warehouse' : 'basketball-hoop-outline'}
          color="ball"
          size={28}
        />
      }
      onPress={() => {
        // Whatever opens next can then show the court without a request.
        cacheCourt(queryClient, court);
        onPress();
      }}
    />
  );
}
