import { calculateDistanceKm, type CourtSummary } from '@jabstep/shared';
import { RadioGroup, RadioOption } from '../../ui/Fields';
import { PagedView } from '../../ui/QueryView';
import { SearchField } from '../../ui/SearchField';
import { NO_COURTS, useCourtSearch } from './useCourtSearch';

function formatExactDistance(distanceKm: number): string {
  return distanceKm < 1 ? `${Math.round(distanceKm * 1000)} m` : `${distanceKm.toFixed(1)} km`;
}

export function KeptCourtPicker({ mergedCourt }: { mergedCourt: CourtSummary }) {
  const { query, setSearchText } = useCourtSearch(mergedCourt.id);
  return (
    <>
      <SearchField label="Search for the court to keep" onSearch={setSearchText} />
      <RadioGroup name="keptCourtId" label="Court to keep">
        <div className="flex h-64 flex-col gap-2 overflow-y-auto">
          <PagedView query={query} empty={NO_COURTS}>
            {(courts) =>
              courts.map((court) => (
                <RadioOption
                  key={court.id}
                  name="keptCourtId"
                  value={court.id}
                  label={court.name}
                  description={`${court.city} · ${formatExactDistance(calculateDistanceKm(mergedCourt, court))} away`}
                />
              ))
            }
          </PagedView>
        </div>
      </RadioGroup>
    </>
  );
}
