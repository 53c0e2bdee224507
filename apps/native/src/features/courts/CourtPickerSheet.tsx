import { useState } from 'react';
import { useSearchQuery } from '../../lib/data/actions';
import { useCourt } from '../../lib/data/names';
import { useAppNavigation } from '../../lib/routes';
import { useSearchInput } from '../../lib/useSearchInput';
import { BottomSheet } from '../../ui/BottomSheet';
import { LinkButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { useLatestGames } from '../games/gamesApi';
import { useQueuedGames } from '../queue/GameQueueProvider';
import { CourtRow } from './CourtRow';
import { useSuggestedCourts } from './useSuggestedCourts';

interface CourtPickerSheetProps {
  isOptional?: boolean;
  onSelect: (courtId: string | null) => void;
  onClose: () => void;
}

function useLastUsedCourt() {
  const queuedCourtIds = useQueuedGames()
    .map(({ input }) => input.courtId)
    .reverse();
  const { data: games = [] } = useLatestGames();
  return useCourt([...queuedCourtIds, ...games.map((game) => game.courtId)].find(Boolean) ?? null)
    .data;
}

export function CourtPickerSheet({ isOptional, onSelect, onClose }: CourtPickerSheetProps) {
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const searchInput = useSearchInput(text);
  const searchQuery = useSearchQuery('findCourts', searchInput);
  const suggestionQuery = useSuggestedCourts();
  const lastUsedCourt = useLastUsedCourt();
  const pinnedCourt = searchInput ? null : lastUsedCourt;

  return (
    <BottomSheet title="Pick a court" isTall onClose={onClose}>
      <SearchField label="Search courts" value={text} onChange={setText} />
      <Column>
        <Row justify="space-between">
          <LinkButton label="Add a court" onPress={() => navigation.push('AddCourt')} />
          {isOptional && <LinkButton label="No court" onPress={() => onSelect(null)} />}
        </Row>
        {pinnedCourt && (
          <CourtRow
            court={{ ...pinnedCourt, distanceKm: null }}
            note="Last used"
            onPress={() => onSelect(pinnedCourt.id)}
          />
        )}
        <QueryView query={searchInput ? searchQuery : suggestionQuery}>
          {({ courts }) =>
            courts.length === 0 ? (
              <Text color="dim">No court found. Add yours to the map.</Text>
            ) : (
              courts.map(
                (court, index) =>
                  court.id !== pinnedCourt?.id && (
                    <CourtRow
                      key={court.id}
                      court={court}
                      note={index === 0 && court.distanceKm !== null ? 'Nearest' : undefined}
                      onPress={() => onSelect(court.id)}
                    />
                  ),
              )
            )
          }
        </QueryView>
      </Column>
    </BottomSheet>
  );
}
