import {
  DISCOVER_RADII_KM,
  formatDistance,
  isEvenMatchup,
  snapToGrid,
  type DiscoveredPlayer,
  type NearbyCourt,
} from '@jabstep/shared';
import { useMemo, useState } from 'react';
import { usePagedAction } from '../../lib/data/actions';
import { useDeviceLocation } from '../../lib/location';
import { useAppNavigation } from '../../lib/routes';
import { useOwnPlayer } from '../../lib/session';
import { IconButton, LinkButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { Row } from '../../ui/Layout';
import { flattenPages, PagedList } from '../../ui/List';
import { PlayerRow } from '../../ui/PlayerRow';
import { Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { CourtRow } from '../courts/CourtRow';
import { DiscoverMap } from './DiscoverMap';
import { FilterSheet, type DiscoverFilters } from './FilterSheet';
import { LocationPrompt } from './LocationPrompt';
import { useEnableLocation, useSyncStoredLocation } from './useLocationSharing';

const RADIUS_LABELS = Object.fromEntries(
  DISCOVER_RADII_KM.map((radiusKm) => [radiusKm, `${radiusKm} km`]),
);

function DiscoveredPlayerRow({ player }: { player: DiscoveredPlayer }) {
  return (
    <PlayerRow
      player={player}
      detail={player.distanceKm === null ? undefined : formatDistance(player.distanceKm)}
      tag={isEvenMatchup(player.winChance) && <Tag label="Even" color="up" />}
    />
  );
}

export function DiscoverScreen() {
  const navigation = useAppNavigation();
  const { gridCellId } = useOwnPlayer();
  const { position, isPending: isLocating } = useDeviceLocation();
  const enableLocation = useEnableLocation();
  useSyncStoredLocation();
  const [radiusKm, setRadiusKm] = useState(5);
  const [list, setList] = useState<'players' | 'courts'>('players');
  const [filters, setFilters] = useState<DiscoverFilters>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const center = position && snapToGrid(position);
  const nearbyQuery = usePagedAction('discover', center && { ...center, radiusKm, ...filters });
  const homeCityQuery = usePagedAction('discoverHomeCity', center || isLocating ? null : filters);
  const query = center ? nearbyQuery : homeCityQuery;
  const players = useMemo(() => flattenPages(query.data, (page) => page.players), [query.data]);
  const courtPins = useMemo(() => flattenPages(query.data, (page) => page.courtPins), [query.data]);
  const isFiltered = Object.values(filters).some(Boolean);

  const addCourtLink = { label: 'Add a court', onPress: () => navigation.push('AddCourt') };
  const emptyStates: Record<typeof list, EmptyStateProps> = {
    players: {
      icon: 'account-search-outline',
      title: 'Nobody here yet',
      message: isFiltered
        ? 'No player matches your filters.'
        : 'Look further out, or bring the people you play with.',
      action: isFiltered
        ? { label: 'Clear filters', onPress: () => setFilters({}) }
        : { label: 'Invite friends', onPress: () => navigation.push('Friends') },
    },
    courts: {
      icon: 'basketball-hoop-outline',
      title: 'No courts yet',
      message: 'Know a hoop around here? Put it on the map.',
    },
  };

  return (
    <Screen
      title="Discover"
      isScrollable={false}
      headerLeft={
        <IconButton
          icon="podium"
          label="Rankings"
          onPress={() => navigation.push('Rankings', { scope: 'city' })}
        />
      }
      headerRight={
        <IconButton
          icon={isFiltered ? 'filter-check' : 'tune-variant'}
          color={isFiltered ? 'action' : 'dim'}
          label={isFiltered ? 'Filters, on' : 'Filters'}
          onPress={() => setIsFilterOpen(true)}
        />
      }
    >
      <PagedList
        query={query}
        hasNextPage={query.data?.pages.at(-1)?.hasMore[list]}
        getItems={(page): (DiscoveredPlayer | NearbyCourt)[] => page[list]}
        renderItem={(item) =>
          'winChance' in item ? (
            <DiscoveredPlayerRow player={item} />
          ) : (
            <CourtRow court={item} onPress={() => navigation.push('Court', { courtId: item.id })} />
          )
        }
        empty={emptyStates[list]}
        header={
          <>
            {center && (
              <Choices
                label="Distance"
                options={RADIUS_LABELS}
                value={String(radiusKm)}
                onChange={(value) => setRadiusKm(Number(value))}
              />
            )}
            {center && (
              <DiscoverMap
                key={`${center.lat},${center.lng},${radiusKm}`}
                center={center}
                radiusKm={radiusKm}
                players={players}
                courtPins={courtPins}
              />
            )}
            {!center && !isLocating && <LocationPrompt />}
            <Choices
              label="List"
              options={{ players: 'Players', courts: 'Courts' }}
              value={list}
              onChange={setList}
            />
            <Row justify="space-between" isWrapping>
              {list === 'players' ? (
                <LinkButton label="Best matchups" onPress={() => navigation.push('Matchups')} />
              ) : (
                <LinkButton {...addCourtLink} />
              )}
              {center && !gridCellId && (
                <LinkButton label="Show me on the map" onPress={enableLocation} />
              )}
            </Row>
          </>
        }
      />
      {isFilterOpen && (
        <FilterSheet
          filters={filters}
          onApply={(newFilters) => {
            setFilters(newFilters);
            setIsFilterOpen(false);
          }}
        />
      )}
    </Screen>
  );
}
